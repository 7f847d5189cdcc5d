import createClient, { type Client } from 'openapi-fetch';
import type { Services } from '../platform/services';
import { ApiError, ConnectionError } from './errors';
import type { paths } from './schema.gen';
import type { Schemas } from './types';

/** Longer than the server's own provider timeouts, so that its "Can't tell" arrives first. */
const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface Credentials {
  getToken(): string | null;
  /** Called with the token that the server refused. */
  onTokenRefused(token: string): void;
}

export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
  credentials: Credentials,
): ApiClient {
  return createClient<paths>({
    baseUrl: services.apiUrl,
    async fetch(request) {
      const token = credentials.getToken();
      if (token !== null) {
        request.headers.set('Authorization', `Bearer ${token}`);
      }
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const response = await services.fetch(request, { signal });
      // A proxy's or a captive portal's 401 says nothing about the session.
      const isProblem = response.headers.get('Content-Type')?.includes('problem+json');
      if (token !== null && response.status === 401 && isProblem) {
        credentials.onTokenRefused(token);
      }
      return response;
    },
  });
}

function isProblem(body: unknown): body is Schemas['Problem'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** Resolves to the body of a successful `request`. Rejects with ApiError or ConnectionError. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new ConnectionError('request failed before a complete reply', { cause });
  });
  if (response.ok) {
    // `data` is undefined only for a 204, whose Data type is undefined too.
    return data as Data;
  }
  throw isProblem(error)
    ? new ApiError(error)
    : new ConnectionError(`status ${response.status} without problem details`);
}
