import { randomUUID } from 'node:crypto';
import { unwrapResponse } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';
import type { TestAccount, TestServer } from './TestServer';

/*
 * The dev server's sample breaches go by the start of an address: "clean" is in none, "varied" is
 * in one of each kind, and "many" is in 200.
 */

export function getOverview(account: TestAccount): Promise<Schemas['Overview']> {
  return unwrapResponse(account.api.GET('/overview'));
}

/** Registers a profile with `addresses` through the API. */
export async function createProfile(
  { api }: TestAccount,
  displayName: string,
  addresses: string[],
  { managed = false } = {},
) {
  const params = { path: { profileId: randomUUID() } };
  const managementConsentAt = managed ? new Date().toISOString() : undefined;
  const body = { displayName, isAdult: true, managed, managementConsentAt };
  await unwrapResponse(api.PUT('/profiles/{profileId}', { params, body }));
  const emailIds: string[] = [];
  for (const address of addresses) {
    const email = await unwrapResponse(
      api.POST('/profiles/{profileId}/emails', { params, body: { address } }),
    );
    emailIds.push(email.id);
  }
  return { profileId: params.path.profileId, emailIds };
}

export async function checkEmails({ api }: TestAccount, emailIds: string[]): Promise<void> {
  for (const emailId of emailIds) {
    await unwrapResponse(api.POST('/emails/{emailId}/checks', { params: { path: { emailId } } }));
  }
}

/** Signs `address` in, and gives the account an own profile, "Sam", with that address. */
export async function createAccountWithEmail(server: TestServer, address: string) {
  const account = await server.signIn(address);
  return { ...account, ...(await createProfile(account, 'Sam', [address])) };
}

export async function createCheckedAccount(server: TestServer, address: string) {
  const account = await createAccountWithEmail(server, address);
  await checkEmails(account, account.emailIds);
  return account;
}

/** Returns an account on a household plan whose own address is checked and watched. */
export async function createWatchedAccount(server: TestServer, address: string) {
  const account = await createCheckedAccount(server, address);
  await server.console.post('/plans', { email: address });
  await unwrapResponse(
    account.api.PUT('/profiles/{profileId}/watch-consent', {
      params: { path: { profileId: account.profileId } },
      body: { granted: true },
    }),
  );
  return account;
}

export function setBreachTimeout(server: TestServer, isEnabled: boolean): Promise<void> {
  return server.console.post('/timeouts', { provider: 'breaches', enabled: String(isEnabled) });
}

/** Ends the session on the server, as its expiry would. */
export async function revokeSession({ api }: TestAccount): Promise<void> {
  await unwrapResponse(api.DELETE('/session'));
}
