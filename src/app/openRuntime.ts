import { QueryClient } from '@tanstack/react-query';
import nacl from 'tweetnacl';
import { Session } from '../features/session/Session';
import type { Services } from '../platform/services';
import { LocalDatabase } from '../storage/LocalDatabase';
import { collections } from './collections';

/** The state that one running app owns. Tests run several side by side. */
export interface Runtime {
  database: LocalDatabase;
  session: Session;
  queryClient: QueryClient;
}

/** Reads the phone's storage. It rejects if that fails, and makes no network request. */
export async function openRuntime(services: Services): Promise<Runtime> {
  // Hermes has no `crypto` global for tweetnacl to find.
  nacl.setPRNG((bytes, byteCount) => services.random.fillRandomBytes(bytes.subarray(0, byteCount)));

  const database = await LocalDatabase.open(services.keyValueStore, services.clock, collections);
  const session = await Session.open(services, database);
  // Offline, a request fails at once and the user chooses to retry. Nothing is queued.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  return { database, session, queryClient };
}
