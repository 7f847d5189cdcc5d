import { useNavigation } from '@react-navigation/native';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/ServicesContext';
import { useNotificationPermission } from '../../platform/useNotificationPermission';
import { useNow } from '../../platform/useNow';
import { useCaseFiles } from './hooks';
import type { CaseFile } from './records';
import { getReminderCaseId, planReminders } from './reminderPlan';

const MUTATION_KEY = ['deadlineReminders'];

/**
 * Keeps the phone's scheduled reminders equal to the stored cases, and opens the case of a tapped
 * one. It reschedules at launch, on each return to the foreground, and whenever a write or a
 * restore changes the plan. Mount it once, inside the navigation container.
 */
export function useDeadlineReminders(): void {
  const { t } = useTranslation('scamHelp');
  const { clock, notifications } = useServices();
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  const files = useCaseFiles();
  const now = useNow();

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run in order, so an older plan never overwrites a newer one.
    scope: { id: 'deadlineReminders' },
    mutationFn: (filesToSchedule: CaseFile[]) =>
      notifications.replaceReminders(
        planReminders(filesToSchedule, clock.getNow()).map((reminder) => ({
          ...reminder,
          title: t('reminders.notificationTitle'),
          body: t('reminders.notificationBody'),
        })),
      ),
  });

  const planKey = useMemo(
    () =>
      planReminders(files, now)
        .map(({ id }) => id)
        .join(),
    [files, now],
  );
  const scheduleReminders = useEffectEvent(() => mutate(permission === 'granted' ? files : []));

  useEffect(() => {
    if (permission !== undefined) {
      scheduleReminders();
    }
  }, [planKey, permission, now]);

  useEffect(
    () =>
      notifications.subscribeToTaps('reminder', (tap) => {
        if (tap.kind === 'reminder') {
          navigation.navigate('ScamCase', { caseId: getReminderCaseId(tap.reminderId) });
        }
      }),
    [navigation, notifications],
  );
}

export function useHasSchedulingFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}

/** Returns a function that shows the system's permission prompt, unless it has been answered. */
export function useRequestReminderPermission(): () => void {
  const { permission, requestPermission } = useNotificationPermission();
  // If the request fails, the permission stays undetermined and the case screen offers it again.
  const { mutate } = useMutation({ mutationFn: requestPermission });
  return () => {
    if (permission === 'undetermined') {
      mutate();
    }
  };
}
