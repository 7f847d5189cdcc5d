import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { unwrapResponse, type ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useDatabase } from '../../storage/hooks';
import { useOverview, useOverviewMutation, useRefreshOverview } from '../overview/useOverview';
import { useApi } from '../session/hooks';
import { getAlertDetails, type AlertDetail } from './alerts';
import { responsePackCollection } from './responsePack';

export function useAlerts(): AlertDetail[] {
  const overview = useOverview().data;
  return useMemo(() => getAlertDetails(overview), [overview]);
}

export function useEmailAlerts(emailId: string): AlertDetail[] {
  return useAlerts().filter(({ email }) => email.id === emailId);
}

export function useAlert(alertId: string): AlertDetail | undefined {
  return useAlerts().find(({ id }) => id === alertId);
}

export function checkEmail(api: ApiClient, emailId: string): Promise<Schemas['BreachCheck']> {
  return unwrapResponse(api.POST('/emails/{emailId}/checks', { params: { path: { emailId } } }));
}

export function useCheckEmail() {
  return useOverviewMutation(checkEmail);
}

export function useSetAlertState() {
  const api = useApi();
  return useMutation({
    // One change at a time, so that the automatic "seen" cannot overtake the user's "handled".
    scope: { id: 'alertState' },
    mutationFn: (body: Schemas['AlertStateChange']) =>
      unwrapResponse(api.PATCH('/alerts', { body })),
    onSettled: useRefreshOverview(),
  });
}

export function useDeleteAlert() {
  const database = useDatabase();
  return useOverviewMutation(async (api, { id: alertId }: AlertDetail) => {
    await unwrapResponse(api.DELETE('/alerts/{alertId}', { params: { path: { alertId } } }));
    await database.delete(responsePackCollection, alertId);
  });
}
