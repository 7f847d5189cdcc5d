import type { MemberView } from '../../features/household/view';

/** Returns the `people` string key for a member who shows no score. */
export function getNoScoreReason(
  { role, isAdult, needsReconnection, isScoreLocked, isSharingScore }: MemberView,
  isViewerAdult: boolean,
) {
  if (!isViewerAdult) {
    return role === 'organiser' ? 'organiser' : 'member';
  }
  if (!isAdult) {
    return 'child';
  }
  if (needsReconnection) {
    return 'needsReconnection';
  }
  if (isScoreLocked) {
    return 'locked';
  }
  return isSharingScore ? 'waiting' : 'notSharing';
}
