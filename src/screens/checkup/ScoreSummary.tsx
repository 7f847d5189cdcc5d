import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { ScoreRing } from '../../components/ScoreRing';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getScoreBand } from '../../features/checkup/score';

interface ScoreSummaryProps {
  score: number;
  detail: string;
}

/** The score as a screen's headline. It is announced when it appears or changes. */
export function ScoreSummary({ score, detail }: ScoreSummaryProps) {
  const { t } = useTranslation(['checkup', 'common']);
  const band = t(`bands.${getScoreBand(score)}`);
  useAnnouncement(t('common:score.label', { score }), band);
  return (
    <HeroCard>
      <Stack align="center">
        <ScoreRing score={score} size={128} />
        <Stack gap="xs">
          <Text role="heading" variant="headline" align="center">
            {band}
          </Text>
          <Text variant="secondary" align="center">
            {detail}
          </Text>
        </Stack>
      </Stack>
    </HeroCard>
  );
}
