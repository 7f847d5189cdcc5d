import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormDateField } from '../../../components/DateField';
import { HeroCard } from '../../../components/HeroCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { DEADLINE_RULES, formatRulePeriod } from '../../../content/scamHelp/deadlineRules';
import { listDeadlines, type Deadline } from '../../../features/scamHelp/deadlines';
import { createOverrideFormSchema } from '../../../features/scamHelp/forms';
import { useToday } from '../../../features/scamHelp/hooks';
import { listReminderTimes } from '../../../features/scamHelp/reminderPlan';
import { setDeadlineOverride } from '../../../features/scamHelp/writes';
import { formatLongDate, toCalendarDate, type CalendarDate } from '../../../format/calendarDate';
import { useServices } from '../../../platform/ServicesContext';
import { useNow } from '../../../platform/useNow';
import { useDatabase } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { DeadlinePills } from '../shared/DeadlineRow';
import { ReminderNotice } from '../shared/ReminderNotice';
import { MissingRecordScreen, type CaseScreenProps } from '../shared/withCaseFile';

function OverrideCard({ deadline }: { deadline: Deadline }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'deadlines' });
  const database = useDatabase();
  const { clock } = useServices();
  const today = useToday();
  const toast = useToast();
  const showError = useShowError();
  const { control, handleSubmit, formState } = useForm({
    values: { dueOn: deadline.dueOn },
    resolver: zodResolver(createOverrideFormSchema(clock)),
  });

  function saveOverride(dueOn: CalendarDate | null): Promise<void> {
    return setDeadlineOverride(database, deadline.caseId, deadline.ruleId, dueOn).then(
      () => toast.show(t('changed')),
      showError,
    );
  }

  return (
    <Card>
      <FormDateField
        control={control}
        name="dueOn"
        label={t('changeLabel')}
        hint={t('changeHint')}
        minimumDate={today}
      />
      {formState.isDirty && (
        <Button label={t('saveDate')} onPress={handleSubmit(({ dueOn }) => saveOverride(dueOn))} />
      )}
      {deadline.isOverridden && (
        <Button
          label={t('reset', { date: formatLongDate(deadline.computedOn) })}
          variant="tinted"
          onPress={() => saveOverride(null)}
        />
      )}
    </Card>
  );
}

function ReminderTimes({ deadline }: { deadline: Deadline }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'reminders' });
  const dates = listReminderTimes(deadline, useNow()).map((time) =>
    formatLongDate(toCalendarDate(time)),
  );
  return (
    <ReminderNotice>
      <Banner
        icon="notifications-outline"
        message={
          dates.length > 0 ? t('times', { dates: dates.join(t('dateSeparator')) }) : t('noneLeft')
        }
      />
    </ReminderNotice>
  );
}

export function DeadlineScreen({ route, file }: CaseScreenProps<'ScamDeadline'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'deadlines' });
  const today = useToday();
  const deadline = listDeadlines(file, today).find(({ ruleId }) => ruleId === route.params.ruleId);
  if (!deadline) {
    return <MissingRecordScreen />;
  }
  const { ruleId, actor, dueOn, computedOn } = deadline;
  const rule = DEADLINE_RULES[ruleId];

  return (
    <Screen title={rule.title}>
      <HeroCard>
        <Stack accessible gap="xs">
          <Text variant="secondary">{t(`heroLabel.${actor}`)}</Text>
          <Text variant="screenTitle">{formatLongDate(dueOn)}</Text>
          <DeadlinePills deadline={deadline} />
        </Stack>
      </HeroCard>
      {actor === 'user' && dueOn < today && <Banner tone="warning" message={t('passed')} />}
      {actor === 'user' && dueOn > computedOn && (
        <Banner tone="warning" message={t('laterThanRule')} />
      )}
      <ReminderTimes deadline={deadline} />
      <Section title={t('why')}>
        <Card>
          <Text>{rule.reason}</Text>
        </Card>
      </Section>
      <Section title={t('calculation')}>
        <Card>
          <Text>
            {t('rule', {
              period: formatRulePeriod(ruleId),
              startEvent: rule.startEvent,
              startDate: formatLongDate(deadline.startOn),
              date: formatLongDate(computedOn),
            })}
          </Text>
          {rule.unit === 'businessDays' && <Text variant="secondary">{t('businessDayNote')}</Text>}
          {actor === 'user' && <Text variant="secondary">{t('userNote')}</Text>}
          {deadline.isProvisional && (
            <Text variant="secondary">
              {t(ruleId === 'ombudsmanReferral' ? 'provisionalReferral' : 'provisionalLetter')}
            </Text>
          )}
        </Card>
      </Section>
      <Section title={t('change')}>
        <OverrideCard deadline={deadline} />
      </Section>
    </Screen>
  );
}
