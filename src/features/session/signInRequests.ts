import { unwrapResponse, type ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await unwrapResponse(api.POST('/auth/code', { body: { email } }));
}

export function verifySignInCode(
  api: ApiClient,
  body: Schemas['CodeVerification'],
): Promise<Schemas['SignIn']> {
  return unwrapResponse(api.POST('/auth/verify', { body }));
}

export async function requestEmailChangeCode(api: ApiClient, email: string): Promise<void> {
  await unwrapResponse(api.POST('/account/email/code', { body: { email } }));
}
