import * as z from 'zod/mini';
import { unwrapResponse, type ApiClient } from '../../api/client';
import type { PushToken } from '../../platform/notifications';
import { defineCollection } from '../../storage/collection';
import type { LocalDatabase } from '../../storage/LocalDatabase';

const REGISTRATION_ID = 'pushRegistration';

/** The push token that the server holds for the current session. */
export const pushRegistrationCollection = defineCollection({
  name: 'pushRegistration',
  version: 1,
  schema: z.object({ id: z.literal(REGISTRATION_ID), token: z.string() }),
  isDeviceOnly: true,
});

/** Makes the server hold `token`, or none if it is null. It sends a request only on a change. */
export async function syncPushToken(
  api: ApiClient,
  database: LocalDatabase,
  token: PushToken | null,
): Promise<void> {
  if (token?.value === database.get(pushRegistrationCollection, REGISTRATION_ID)?.token) {
    return;
  }
  if (token === null) {
    await unwrapResponse(api.DELETE('/session/push-token'));
    await database.clear(pushRegistrationCollection);
    return;
  }
  const body = { platform: token.platform, token: token.value };
  await unwrapResponse(api.PUT('/session/push-token', { body }));
  await database.put(pushRegistrationCollection, { id: REGISTRATION_ID, token: token.value });
}
