import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { AREAS } from '../../content/checkup/areas';
import { calculateScore } from '../../features/checkup/score';
import { useCheckup } from '../../features/checkup/useCheckup';
import { AREA_ICONS } from './appearance';
import { LevelPill } from './LevelPill';
import { ManagedProfileLabel } from './ManagedProfileLabel';
import { ScoreSummary } from './ScoreSummary';

interface CheckupResultProps {
  profileId: string;
  onOpenPlan: () => void;
}

export function CheckupResult({ profileId, onOpenPlan }: CheckupResultProps) {
  const { t } = useTranslation('checkup');
  const { results, highestScore } = useCheckup(profileId);
  return (
    <Screen
      title={t('result.title')}
      footer={<Button label={t('result.openPlan')} onPress={onOpenPlan} />}
    >
      <ManagedProfileLabel profileId={profileId} />
      <ScoreSummary
        score={calculateScore(results)}
        detail={t('result.highestScore', { score: highestScore })}
      />
      <RowGroup>
        {AREAS.map((area) => (
          <Row
            key={area}
            icon={AREA_ICONS[area]}
            title={t(`areas.${area}.title`)}
            trailing={<LevelPill level={results[area].level} />}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
