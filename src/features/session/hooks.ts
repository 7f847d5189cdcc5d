import { useStore } from 'zustand';
import type { ApiClient } from '../../api/client';
import { createRequiredContext } from '../../platform/createRequiredContext';
import { useRecord } from '../../storage/hooks';
import { ACCOUNT_ID, accountCollection } from './account';
import type { Session } from './Session';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useApi(): ApiClient {
  return useSession().api;
}

export function useIsSignedIn(): boolean {
  return useStore(useSession().tokenStore, (token) => token !== null);
}

/** Returns the account until the user signs out. It remains while the session is expired. */
export function useAccount() {
  const account = useRecord(accountCollection, ACCOUNT_ID);
  return account?.isSignedOut ? undefined : account;
}
