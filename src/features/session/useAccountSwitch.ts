import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { SECURE_KEYS } from '../../platform/secureStore';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { useLoadOverview } from '../overview/useOverview';
import { readPreferences, updatePreferences } from '../preferences/preferences';
import { ACCOUNT_ID, accountCollection, serverCacheCollection } from './account';
import { useSession } from './hooks';

/** What happens to the phone's own records when an account leaves it. */
export type LocalDataChoice = 'keep' | 'erase';

/** Changes which account this phone is signed in to. It sends no credentials itself. */
export function useAccountSwitch() {
  const { documents, secureStore } = useServices();
  const database = useDatabase();
  const session = useSession();
  const queryClient = useQueryClient();
  const loadOverview = useLoadOverview();

  /** Returns the address of the previous account, if `user` is someone else. */
  function getPreviousEmail(user: Schemas['User']): string | undefined {
    const account = database.get(accountCollection, ACCOUNT_ID);
    // The same address has a new id after its account was deleted on another phone.
    const isSamePerson = account?.userId === user.id || account?.email === user.email;
    return isSamePerson ? undefined : account?.email;
  }

  async function endSession(localData: LocalDataChoice): Promise<void> {
    await session.deleteToken();
    await queryClient.cancelQueries();
    await database.clear(serverCacheCollection);

    const account = database.get(accountCollection, ACCOUNT_ID);
    if (localData === 'erase') {
      // Records go before keys, so that an interruption leaves no ciphertext without its key.
      await database.erase();
      await Promise.all(SECURE_KEYS.map((key) => secureStore.deleteItem(key)));
      await documents.deleteSharedFiles();
    } else if (account !== undefined) {
      await database.put(accountCollection, { ...account, isSignedOut: true });
    }
    queryClient.removeQueries();
  }

  /** `localData` applies only if a different account used this phone before. */
  async function startSession(
    { token, user }: Schemas['SignIn'],
    localData: LocalDataChoice,
  ): Promise<void> {
    const previousAccount = database.get(accountCollection, ACCOUNT_ID);
    if (previousAccount !== undefined && previousAccount.userId !== user.id) {
      await endSession(localData);
      await secureStore.deleteItem('householdKeys');
    }
    await database.put(accountCollection, {
      id: ACCOUNT_ID,
      userId: user.id,
      email: user.email,
      isSignedOut: false,
    });
    await session.saveToken(token);
    await updatePreferences(database, {
      hasPassedWelcome: true,
      region: readPreferences(database).region ?? user.region ?? null,
    });
    await loadOverview(user.id);
  }

  return { getPreviousEmail, startSession, endSession };
}
