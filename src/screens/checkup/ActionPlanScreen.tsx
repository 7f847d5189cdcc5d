import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { ScoreRing } from '../../components/ScoreRing';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ANSWER_MAX_AGE_DAYS } from '../../features/checkup/responses';
import { getScoreBand } from '../../features/checkup/score';
import type { Action } from '../../features/checkup/types';
import { useCheckup } from '../../features/checkup/useCheckup';
import type { ScreenProps } from '../../routes/navigators';
import { ActionRow } from './ActionRow';
import { MissingAlertsNotice, PendingQuestionsNotice } from './notices';
import { useManagedName } from './ProfileSwitcher';

export function ActionPlanScreen({ route }: ScreenProps<'ActionPlan'>) {
  const { t } = useTranslation('checkup');
  const { profileId } = route.params;
  const name = useManagedName(profileId);
  const checkup = useCheckup(profileId);
  const { score, results, openActions, doneActions } = checkup;
  const orderedAreas = [...new Set(openActions.map((action) => action.area))];
  const actionCount = openActions.length + doneActions.length;
  const progress = t('progress', { doneCount: doneActions.length, total: actionCount });

  function renderActions(actions: Action[]) {
    return (
      <RowGroup>
        {actions.map((action) => (
          <ActionRow key={action.id} action={action} checkup={checkup} hasTick />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen title={name ? t('plan.managedTitle', { name }) : t('plan.title')}>
      {score !== null && actionCount > 0 && (
        <Card>
          <Stack direction="row" gap="lg">
            <ScoreRing score={score} size={72} />
            <Stack gap="xs" fill>
              <Text variant="section">{t(`bands.${getScoreBand(score)}`)}</Text>
              <ProgressBar label={progress} value={doneActions.length} max={actionCount} />
              <Text aria-hidden variant="secondary">
                {progress}
              </Text>
            </Stack>
          </Stack>
        </Card>
      )}
      <PendingQuestionsNotice checkup={checkup} />
      <MissingAlertsNotice />
      {orderedAreas.map((area) => (
        <Section
          key={area}
          title={t(`areas.${area}.title`)}
          detail={t(`levels.${results[area].level}`)}
        >
          {renderActions(openActions.filter((action) => action.area === area))}
        </Section>
      ))}
      {openActions.length === 0 && checkup.pendingPromptIds.length === 0 && (
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={t('plan.noFixes')}
          message={t('plan.emptyMessage', { dayCount: ANSWER_MAX_AGE_DAYS })}
        />
      )}
      {doneActions.length > 0 && (
        <Section title={t('plan.done')}>{renderActions(doneActions)}</Section>
      )}
    </Screen>
  );
}
