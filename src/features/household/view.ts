import type { Schemas } from '../../api/types';
import {
  deriveInviteCode,
  findHouseholdKey,
  openMemberPublicKey,
  openScore,
  type SharedScore,
} from './keyExchange';
import type { InviteCode } from './inviteCode';
import type { HouseholdSecrets } from './secrets';

export type MemberView = Schemas['HouseholdMember'] & {
  /** Null if they share no score, or this phone cannot open it. */
  sharedScore: SharedScore | null;
  /** True if they have shared a score that this phone lacks the key for. */
  isScoreLocked: boolean;
  /** On the organiser's phone: their device cannot be sent the key without a new invite. */
  needsReconnection: boolean;
};

export interface InviteView {
  invite: Schemas['Invite'];
  /** Null if the invite is closed, or this phone lacks the key. */
  code: InviteCode | null;
}

/** The household as this phone's secrets reveal it. */
export interface HouseholdView {
  keyVersion: number;
  /** True if the household has a key and this phone does not. */
  isKeyMissing: boolean;
  /** True if the organiser's phone has a rotation to do, or a new device to send the key to. */
  hasKeyWork: boolean;
  members: MemberView[];
  invites: InviteView[];
}

export function buildHouseholdView(
  household: Schemas['Household'],
  secrets: HouseholdSecrets,
): HouseholdView {
  const key = findHouseholdKey(secrets, household);
  const seed = household.role === 'organiser' && key !== null ? secrets.organiserSeed : undefined;
  const members = household.members.map((member) => ({
    ...member,
    sharedScore: key && openScore(member.profileId, member.score?.ciphertext ?? '', key),
    isScoreLocked: key === null && member.score !== undefined,
    needsReconnection:
      seed !== undefined && member.role === 'member' && openMemberPublicKey(seed, member) === null,
  }));
  const hasNewDevice = members.some(
    ({ device, needsReconnection }) => device?.hasKeyEnvelope === false && !needsReconnection,
  );

  return {
    keyVersion: household.keyVersion,
    isKeyMissing: key === null && household.keyVersion > 0,
    hasKeyWork: seed !== undefined && (household.isRotationDue || hasNewDevice),
    members,
    invites: household.invites.map((invite) => ({
      invite,
      code:
        seed !== undefined && invite.state === 'open'
          ? deriveInviteCode(seed, invite.lookupCode)
          : null,
    })),
  };
}
