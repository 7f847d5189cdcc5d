import { useAppOpen } from '../features/overview/useAppOpen';

/** Runs the work that belongs to no screen. It mounts once navigation is ready. */
export function Lifecycle() {
  useAppOpen();
  return null;
}
