import type { MemberView } from '../../features/household/view';

/** Returns the `people` string key that says why `member` shows no score. */
export function getNoScoreReason({ isAdult, needsReconnection, isSharingScore }: MemberView) {
  if (!isAdult) {
    return 'child';
  }
  if (needsReconnection) {
    return 'needsReconnection';
  }
  return isSharingScore ? 'waiting' : 'notSharing';
}
