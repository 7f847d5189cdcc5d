import { useIncomingMessages } from '../features/messageCheck/useIncomingMessages';
import { useAppOpen } from '../features/overview/useAppOpen';
import { useWatchLifecycle } from '../features/watch/useWatchLifecycle';

/** Runs the work that belongs to no screen. It mounts once navigation is ready. */
export function Lifecycle() {
  useAppOpen();
  useWatchLifecycle();
  useIncomingMessages();
  return null;
}
