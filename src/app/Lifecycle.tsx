import { useHouseholdSync, useInviteLinks } from '../features/household/useHouseholdLifecycle';
import { useIncomingMessages } from '../features/messageCheck/useIncomingMessages';
import { useAppOpen } from '../features/overview/useAppOpen';
import { useUnfinishedPurchases } from '../features/plan/useUnfinishedPurchases';
import { useDeadlineReminders } from '../features/scamHelp/useDeadlineReminders';
import { useWatchLifecycle } from '../features/watch/useWatchLifecycle';

/** Runs the work that belongs to no screen. It mounts once navigation is ready. */
export function Lifecycle() {
  useAppOpen();
  useWatchLifecycle();
  useIncomingMessages();
  useUnfinishedPurchases();
  useDeadlineReminders();
  useHouseholdSync();
  useInviteLinks();
  return null;
}
