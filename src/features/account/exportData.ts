import type { Schemas } from '../../api/types';
import { formatTimestamp } from '../../format/calendarDate';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { trustedContactCollection } from '../estate/collections';
import { profileCollection } from '../profiles/localProfile';
import { caseCollection, incidentCollection } from '../scamHelp/collections';

type AccountExport = Schemas['AccountExport'];

export interface ExportData {
  /** Records by collection name. */
  phone: object;
  /** Null if the user is not signed in. */
  server: object | null;
  /** What to print in place of a reference to another record. */
  namesById: ReadonlyMap<string, string>;
}

function selectPhoneData(database: LocalDatabase): object {
  return Object.fromEntries(
    database.collections
      .filter((collection) => !collection.isDeviceOnly && !collection.isSecret)
      .map((collection) => [collection.name, database.getAll(collection)]),
  );
}

/** Leaves out the household's ciphertext and invite codes, and the public breach descriptions. */
function selectServerData({ overview, household, ...accountData }: AccountExport): object {
  const { user, subscription, profiles, watch, alerts, breaches } = overview;
  return {
    account: { ...user, accountNumber: user.id },
    sessions: accountData.sessions,
    plan: subscription && {
      ...subscription,
      seats: subscription.seats.map(({ displayName, role, joinedAt, isWithinLimit }) => ({
        displayName,
        role,
        joinedAt,
        isWithinLimit,
      })),
    },
    household: household?.members.map(({ displayName, isAdult, isSharingScore }) => ({
      displayName,
      isAdult,
      isSharingScore,
    })),
    invites: household?.invites.map(({ state, createdAt, expiresAt }) => ({
      state,
      createdAt,
      expiresAt,
    })),
    profiles: profiles.map(({ displayName, ...details }) => ({ displayName, ...details })),
    watch,
    alerts,
    deletedAlerts: accountData.deletedAlerts,
    breaches: breaches.map(({ title, breachDate, dataClasses }) => ({
      title,
      breachDate,
      dataClasses,
    })),
    freeCheckDates: accountData.freeCheckDates,
  };
}

function indexNames(database: LocalDatabase, overview: Schemas['Overview'] | undefined) {
  const registrations = overview?.profiles ?? [];
  const namesById = new Map<string, string>();
  for (const { id, displayName } of [...database.getAll(profileCollection), ...registrations]) {
    namesById.set(id, displayName);
  }
  for (const { id, address } of registrations.flatMap(({ emails }) => emails)) {
    namesById.set(id, address);
  }
  for (const { name, title } of overview?.breaches ?? []) {
    namesById.set(name, title);
  }
  for (const { id, name } of database.getAll(trustedContactCollection)) {
    namesById.set(id, name);
  }
  for (const { id, bank } of database.getAll(caseCollection)) {
    namesById.set(id, bank);
  }
  for (const { id, openedAt } of database.getAll(incidentCollection)) {
    namesById.set(id, formatTimestamp(openedAt));
  }
  return namesById;
}

/** Returns everything that the export shows. It holds no secret, cache or ciphertext. */
export function collectExportData(
  database: LocalDatabase,
  accountExport: AccountExport | null,
): ExportData {
  return {
    phone: selectPhoneData(database),
    server: accountExport && selectServerData(accountExport),
    namesById: indexNames(database, accountExport?.overview),
  };
}
