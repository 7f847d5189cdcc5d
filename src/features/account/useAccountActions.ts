import { useMutation } from '@tanstack/react-query';
import { unwrapResponse } from '../../api/client';
import type { Schemas } from '../../api/types';
import { toCalendarDate } from '../../format/calendarDate';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { useOverviewMutation } from '../overview/useOverview';
import { useUpdatePreferences } from '../preferences/preferences';
import { accountCollection, ACCOUNT_ID } from '../session/account';
import { useApi, useIsSignedIn } from '../session/hooks';
import { useAccountSwitch, type LocalDataChoice } from '../session/useAccountSwitch';
import { collectExportData } from './exportData';
import { buildExportDocument } from './exportDocument';

/** Signs this phone out even if the server cannot be told; that session then expires unused. */
export function useSignOut() {
  const api = useApi();
  const { endSession } = useAccountSwitch();
  return useMutation({
    async mutationFn(localData: LocalDataChoice) {
      await api.DELETE('/session').catch(() => undefined);
      await endSession(localData);
    },
  });
}

export function useSignOutOtherPhones() {
  const api = useApi();
  return useMutation({ mutationFn: () => unwrapResponse(api.DELETE('/other-sessions')) });
}

export function useDeleteAccount() {
  const api = useApi();
  const database = useDatabase();
  const { secureStore } = useServices();
  const { endSession } = useAccountSwitch();
  return useMutation({
    async mutationFn(localData: LocalDataChoice) {
      await unwrapResponse(api.DELETE('/account'));
      await endSession(localData);
      await secureStore.deleteItem('householdKeys');
      await database.delete(accountCollection, ACCOUNT_ID);
    },
  });
}

export function useChangeEmail() {
  const database = useDatabase();
  return useOverviewMutation(async (api, body: Schemas['CodeVerification']) => {
    const { id, email } = await unwrapResponse(api.POST('/account/email/verify', { body }));
    // The user may have signed out, or in as someone else, during the request.
    const account = database.get(accountCollection, ACCOUNT_ID);
    if (account?.userId === id) {
      await database.put(accountCollection, { ...account, email });
    }
  });
}

/** Saves the region on the phone. The server's copy only prefills a new phone, so it may lag. */
export function useSaveRegion(): (region: Schemas['Region']) => Promise<void> {
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const updatePreferences = useUpdatePreferences();
  return async function saveRegion(region) {
    await updatePreferences({ region });
    if (isSignedIn) {
      await api.PATCH('/account', { body: { region } }).catch(() => undefined);
    }
  };
}

/** Shares one readable file of the phone's data and, when signed in, the server's. */
export function useExportData() {
  const api = useApi();
  const database = useDatabase();
  const isSignedIn = useIsSignedIn();
  const { clock, documents } = useServices();
  return useMutation({
    async mutationFn() {
      const serverData = isSignedIn ? await unwrapResponse(api.GET('/account/export')) : null;
      const now = clock.getNow();
      await documents.shareFile({
        fileName: `Hearthwatch-data-${toCalendarDate(now)}.html`,
        mimeType: 'text/html',
        text: buildExportDocument(collectExportData(database, serverData), now),
      });
    },
  });
}
