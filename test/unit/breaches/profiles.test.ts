import type { Schemas } from '../../../src/api/types';
import { profileFormSchema } from '../../../src/features/profiles/forms';
import { getProfileAllowance } from '../../../src/features/profiles/limits';
import { OWN_PROFILE_ID, type LocalProfile } from '../../../src/features/profiles/localProfile';
import { mergeProfiles } from '../../../src/features/profiles/profiles';
import { createOverview, createRegistration } from '../../fixtures/breaches';

const TIMESTAMP = '2027-01-11T09:00:00Z';

function createProfile(id: string, overrides: Partial<LocalProfile> = {}): LocalProfile {
  return { id, displayName: id, isAdult: true, createdAt: TIMESTAMP, ...overrides };
}

function createOrganiserOverview(seatCount: number, roles: Schemas['SeatRole'][]) {
  return createOverview({
    profileLimit: seatCount,
    subscription: {
      id: 'subscription-1',
      role: 'organiser',
      tier: 'household',
      period: 'month',
      status: 'active',
      periodEnd: TIMESTAMP,
      seatCount,
      seats: roles.map((role) => ({
        role,
        isOwn: role === 'organiser',
        joinedAt: TIMESTAMP,
        isWithinLimit: true,
      })),
    },
  });
}

describe('mergeProfiles', () => {
  test('the own profile made on a new phone merges with the registered one', () => {
    const profiles = mergeProfiles([createProfile(OWN_PROFILE_ID)], [createRegistration()]);

    expect(profiles).toMatchObject([{ id: OWN_PROFILE_ID, registration: { id: 'server-1' } }]);
  });

  test('a managed profile that only the server has is listed after the own profile', () => {
    const registration = createRegistration({ managed: true, createdAt: '2020-01-01T00:00:00Z' });

    const profiles = mergeProfiles([createProfile(OWN_PROFILE_ID)], [registration]);

    expect(profiles.map(({ id }) => id)).toEqual([OWN_PROFILE_ID, 'server-1']);
  });

  test('a profile registered under another id keeps its local id', () => {
    const local = createProfile('local-1', { serverId: 'server-1' });

    const profiles = mergeProfiles([local], [createRegistration({ managed: true })]);

    expect(profiles).toMatchObject([{ id: 'local-1', registration: { id: 'server-1' } }]);
  });
});

describe('getProfileAllowance', () => {
  test.each([
    [5, true],
    [6, false],
  ])('with %d profiles and no plan, canAddManaged is %s', (profileCount, expected) => {
    const profiles = Array.from({ length: profileCount }, (_, index) => createProfile(`${index}`));

    expect(getProfileAllowance(profiles, undefined).canAddManaged).toBe(expected);
  });

  test('the members of a plan count towards its limit', () => {
    const overview = createOrganiserOverview(2, ['organiser', 'member']);

    expect(getProfileAllowance([createProfile(OWN_PROFILE_ID)], overview).canAddManaged).toBe(
      false,
    );
  });

  test('an organiser can add their own profile to a full plan', () => {
    const overview = createOrganiserOverview(1, ['organiser']);

    expect(getProfileAllowance([createProfile('nan')], overview).canAddOwn).toBe(true);
  });
});

describe('profileFormSchema', () => {
  const values = { owner: 'self', displayName: 'Sam', ageGroup: 'adult', hasConsent: false };

  test('a pasted name loses its stray white space', () => {
    const displayName = '\u00A0 Mary\tAnn\n';

    expect(profileFormSchema.parse({ ...values, displayName }).displayName).toBe('Mary Ann');
  });

  test.each([
    [{ displayName: ' \u200B' }, 'Enter a name'],
    [{ displayName: 'a'.repeat(61) }, 'Use 60 characters or fewer'],
    [{ owner: 'other' }, 'Tick the box to confirm you have permission'],
  ])('%j is refused', (overrides, message) => {
    const { error } = profileFormSchema.safeParse({ ...values, ...overrides });

    expect(error?.issues).toMatchObject([{ message }]);
  });
});
