import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tile, TileGrid } from '../../components/TileGrid';
import { AREAS } from '../../content/checkup/areas';
import { getScoreBand } from '../../features/checkup/score';
import type { AreaResult } from '../../features/checkup/types';
import { useCheckup } from '../../features/checkup/useCheckup';
import { useScoreHistory } from '../../features/checkup/useScoreHistory';
import type { TabScreenProps } from '../../routes/navigators';
import { AREA_ICONS } from './appearance';
import { DeleteAnswersButton } from './DeleteAnswersButton';
import { LevelPill } from './LevelPill';
import { MissingAlertsNotice, PendingQuestionsNotice } from './notices';
import { ProfileSwitcher, useManagedName, useSelectedProfileId } from './ProfileSwitcher';
import { ScoreLink } from './ScoreLink';
import { StartHero } from './StartHero';
import { describeScoreChange } from './summaries';

function getLevelBasis({ area, level, source, stalePromptIds }: AreaResult) {
  if (level !== 'unknown') {
    return source;
  }
  if (area === 'breaches') {
    return 'unchecked';
  }
  return stalePromptIds.length > 0 ? 'stale' : 'unanswered';
}

export function CheckupScreen({ navigation, route }: TabScreenProps<'Checkup'>) {
  const { t } = useTranslation('checkup');
  const profileId = useSelectedProfileId(route.params?.profileId);
  const name = useManagedName(profileId);
  const checkup = useCheckup(profileId);
  const history = useScoreHistory(checkup);
  const { score, results, openActions } = checkup;

  return (
    <Screen
      title={t('title')}
      action={
        <ProfileSwitcher
          profileId={profileId}
          onChange={(selectedId) => navigation.setParams({ profileId: selectedId })}
        />
      }
    >
      {score === null ? (
        <StartHero checkup={checkup} />
      ) : (
        <>
          <Card>
            <ScoreLink
              score={score}
              onPress={() => navigation.navigate('ActionPlan', { profileId })}
            >
              <Text variant="section">
                {name ? t('plan.managedTitle', { name }) : t('plan.title')}
              </Text>
              <Text variant="secondary">
                {openActions.length > 0
                  ? t('plan.orderedFixCount', { count: openActions.length })
                  : t('plan.noFixes')}
              </Text>
            </ScoreLink>
          </Card>
          <PendingQuestionsNotice checkup={checkup} />
        </>
      )}
      <MissingAlertsNotice />
      <TileGrid>
        {AREAS.map((area) => (
          <Tile
            key={area}
            icon={AREA_ICONS[area]}
            title={t(`areas.${area}.title`)}
            onPress={() => navigation.navigate('CheckupArea', { profileId, area })}
          >
            <LevelPill level={results[area].level} />
            <Text variant="secondary">{t(`bases.${getLevelBasis(results[area])}`)}</Text>
          </Tile>
        ))}
      </TileGrid>
      {score !== null && (
        <RowGroup>
          <Row
            icon="trending-up-outline"
            title={t('score.title')}
            subtitle={describeScoreChange(history) ?? t(`bands.${getScoreBand(score)}`)}
            arrow="chevron"
            onPress={() => navigation.navigate('CheckupScore', { profileId })}
          />
        </RowGroup>
      )}
      {score !== null && <DeleteAnswersButton profileId={profileId} />}
    </Screen>
  );
}
