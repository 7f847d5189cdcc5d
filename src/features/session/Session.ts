import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../../api/client';
import type { Services } from '../../platform/services';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { ACCOUNT_ID, accountCollection } from './account';

/** Holds the session token, and the API client that sends it. */
export class Session {
  readonly api: ApiClient;
  readonly tokenStore: StoreApi<string | null>;

  private constructor(
    private readonly services: Services,
    token: string | null,
  ) {
    this.tokenStore = createStore(() => token);
    this.api = createApiClient(services, {
      getToken: () => this.token,
      onTokenRefused: (refusedToken) => {
        if (refusedToken === this.token) {
          void this.deleteToken();
        }
      },
    });
  }

  static async open(services: Services, database: LocalDatabase): Promise<Session> {
    const account = database.get(accountCollection, ACCOUNT_ID);
    if (account === undefined || account.isSignedOut) {
      // The iOS keychain survives reinstalling the app.
      await services.secureStore.deleteItem('sessionToken');
      return new Session(services, null);
    }
    return new Session(services, await services.secureStore.getItem('sessionToken'));
  }

  get token(): string | null {
    return this.tokenStore.getState();
  }

  async saveToken(token: string): Promise<void> {
    await this.services.secureStore.setItem('sessionToken', token);
    this.tokenStore.setState(token, true);
  }

  /** Replaces `previousToken`, unless that session has ended or another has started since. */
  async renewToken(previousToken: string, token: string): Promise<void> {
    if (this.token === previousToken) {
      // Memory changes before the keychain, so that a sign-out during the write is not undone.
      this.tokenStore.setState(token, true);
      await this.services.secureStore.setItem('sessionToken', token);
    }
  }

  async deleteToken(): Promise<void> {
    this.tokenStore.setState(null, true);
    await this.services.secureStore.deleteItem('sessionToken');
  }
}
