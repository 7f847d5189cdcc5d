/** All of the household's cryptography. docs/privacy-and-security.md describes the protocol. */
import { base32crockford } from '@scure/base';
import nacl from 'tweetnacl';
import * as z from 'zod/mini';
import type { Schemas } from '../../api/types';
import {
  decodeKey,
  deriveKey,
  encodeKey,
  openBytes,
  openJson,
  sealBytes,
  sealJson,
} from '../../crypto/secretbox';
import { isCalendarDate, type CalendarDate } from '../../format/calendarDate';
import { SECRET_LENGTH, type InviteCode } from './inviteCode';

type Household = Schemas['Household'];

const keySchema = z.codec(
  z.string().check(z.refine((text) => decodeKey(text) !== null)),
  z.instanceof(Uint8Array<ArrayBufferLike>),
  { decode: (text) => decodeKey(text) ?? new Uint8Array(), encode: encodeKey },
);

/** What a member's phone keeps from joining. Later keys reach it in envelopes. */
export const memberKeyringSchema = z.object({
  inviteKey: keySchema,
  /** The key that `nacl.box` derives from this phone's secret key and the organiser's public key. */
  envelopeKey: keySchema,
});

export type MemberKeyring = z.infer<typeof memberKeyringSchema>;

const invitePayloadSchema = z.object({
  householdId: z.string(),
  householdKey: keySchema,
  organiserPublicKey: keySchema,
});
const devicePayloadSchema = z.object({ profileId: z.string(), publicKey: keySchema });

export type InvitePayload = z.infer<typeof invitePayloadSchema>;

// The organiser derives every secret from one random seed, so any backup of it stays current.

export function deriveHouseholdKey(seed: string, householdId: string, keyVersion: number) {
  return deriveKey(`household key ${householdId} ${keyVersion}`, seed);
}

function deriveOrganiserSecretKey(seed: string): Uint8Array {
  return deriveKey('organiser secret key', seed);
}

export function deriveInviteCode(seed: string, lookupCode: string): InviteCode {
  const bytes = deriveKey(`invite secret ${lookupCode}`, seed);
  return { lookupCode, secret: base32crockford.encode(bytes).slice(0, SECRET_LENGTH) };
}

export function sealInvite(
  seed: string,
  lookupCode: string,
  { id, keyVersion }: Pick<Household, 'id' | 'keyVersion'>,
): string {
  const payload = z.encode(invitePayloadSchema, {
    householdId: id,
    householdKey: deriveHouseholdKey(seed, id, keyVersion),
    organiserPublicKey: nacl.box.keyPair.fromSecretKey(deriveOrganiserSecretKey(seed)).publicKey,
  });
  return sealJson(payload, deriveKey('invite', deriveInviteCode(seed, lookupCode).secret));
}

/** Returns null if the secret part of `code` is wrong, or the invite is for another household. */
export function openInvite(
  code: InviteCode,
  { householdId, sealedKey }: Pick<Schemas['InvitePreview'], 'householdId' | 'sealedKey'>,
): InvitePayload | null {
  const payload = openJson(sealedKey, deriveKey('invite', code.secret), invitePayloadSchema);
  return payload?.householdId === householdId ? payload : null;
}

/** Makes the joining phone's key pair. Only the organiser can open `sealedPublicKey`. */
export function createMemberDevice(code: InviteCode, invite: InvitePayload, profileId: string) {
  const { publicKey, secretKey } = nacl.box.keyPair();
  const keyring: MemberKeyring = {
    inviteKey: invite.householdKey,
    envelopeKey: nacl.box.before(invite.organiserPublicKey, secretKey),
  };
  const payload = z.encode(devicePayloadSchema, { profileId, publicKey });
  return { keyring, sealedPublicKey: sealJson(payload, deriveKey('device', code.secret)) };
}

/** Returns null unless one of this seed's invites sealed the member's public key, for that member. */
export function openMemberPublicKey(
  seed: string,
  { profileId, device }: Pick<Schemas['HouseholdMember'], 'profileId' | 'device'>,
): Uint8Array | null {
  if (device === undefined) {
    return null;
  }
  const { secret } = deriveInviteCode(seed, device.lookupCode);
  const payload = openJson(
    device.sealedPublicKey,
    deriveKey('device', secret),
    devicePayloadSchema,
  );
  return payload?.profileId === profileId ? payload.publicKey : null;
}

/** Encrypts `householdKey` for one device. `box.before` followed by `secretbox` is `nacl.box`. */
export function sealEnvelope(seed: string, householdKey: Uint8Array, publicKey: Uint8Array) {
  return sealBytes(householdKey, nacl.box.before(publicKey, deriveOrganiserSecretKey(seed)));
}

export function createKeyCheck(householdKey: Uint8Array): string {
  return sealBytes(new Uint8Array(), householdKey);
}

/** Returns the household's current key, or null if this phone's secrets do not lead to it. */
export function findHouseholdKey(
  { organiserSeed, memberKeyrings }: { organiserSeed?: string; memberKeyrings: MemberKeyring[] },
  { id, role, keyVersion, keyCheck = '', keyEnvelope = '' }: Household,
): Uint8Array | null {
  const candidates =
    role === 'organiser'
      ? [organiserSeed === undefined ? null : deriveHouseholdKey(organiserSeed, id, keyVersion)]
      : memberKeyrings.flatMap(({ inviteKey, envelopeKey }) => [
          openBytes(keyEnvelope, envelopeKey),
          inviteKey,
        ]);
  return candidates.find((key) => key !== null && openBytes(keyCheck, key) !== null) ?? null;
}

export interface SharedScore {
  score: number;
  date: CalendarDate;
}

/** A null score replaces a shared one when the check-up behind it has been deleted. */
export type OwnScore = Omit<SharedScore, 'score'> & { score: number | null };

/** The plaintext always has the same length, so the ciphertext does not hint at the score. */
export function sealScore(profileId: string, { score, date }: OwnScore, key: Uint8Array) {
  const plaintext = `${profileId} ${String(score ?? '---').padStart(3, '0')} ${date}`;
  return sealBytes(new TextEncoder().encode(plaintext), key);
}

/** Returns null if `ciphertext` holds no score, was altered, or is another key's or member's. */
export function openScore(
  profileId: string,
  ciphertext: string,
  key: Uint8Array,
): SharedScore | null {
  const plaintext = new TextDecoder().decode(openBytes(ciphertext, key) ?? new Uint8Array());
  const [, ownerId, score, date] = /^(\S+) (0\d\d|100) (\S+)$/.exec(plaintext) ?? [];
  return ownerId === profileId && date !== undefined && isCalendarDate(date)
    ? { score: Number(score), date }
    : null;
}
