import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { BulletList } from '../../components/StepList';
import { Text } from '../../components/Text';
import { LEVEL_POINTS } from '../../features/checkup/levels';
import { ANSWER_MAX_AGE_DAYS } from '../../features/checkup/responses';
import {
  calculateScore,
  GETTING_THERE_MIN_SCORE,
  WELL_PROTECTED_MIN_SCORE,
} from '../../features/checkup/score';
import { useCheckup } from '../../features/checkup/useCheckup';
import { useScoreHistory } from '../../features/checkup/useScoreHistory';
import type { ScreenProps } from '../../routes/navigators';
import { ManagedProfileLabel } from './ManagedProfileLabel';
import { ScoreChart } from './ScoreChart';
import { ScoreSummary } from './ScoreSummary';
import { describeNextStep, describeScoreChange } from './summaries';

export function ScoreScreen({ route }: ScreenProps<'CheckupScore'>) {
  const { t } = useTranslation('checkup', { keyPrefix: 'score' });
  const { profileId } = route.params;
  const checkup = useCheckup(profileId);
  const history = useScoreHistory(checkup);

  return (
    <Screen title={t('title')}>
      <ManagedProfileLabel profileId={profileId} />
      <ScoreSummary
        score={calculateScore(checkup.results)}
        detail={describeScoreChange(history) ?? describeNextStep(checkup)}
      />
      <Section title={t('historyTitle')}>
        <Card>
          {history.length > 1 ? (
            <ScoreChart history={history} />
          ) : (
            <Text color="textSecondary">{t('noHistory')}</Text>
          )}
        </Card>
      </Section>
      <Section title={t('rulesTitle')}>
        <Card>
          <BulletList
            icon="information-circle-outline"
            items={[
              t('rules.average', LEVEL_POINTS),
              t('rules.highest', { score: checkup.highestScore }),
              t('rules.bands', { high: WELL_PROTECTED_MIN_SCORE, low: GETTING_THERE_MIN_SCORE }),
              t('rules.expiry', { dayCount: ANSWER_MAX_AGE_DAYS }),
              t('rules.privacy'),
            ]}
          />
        </Card>
      </Section>
    </Screen>
  );
}
