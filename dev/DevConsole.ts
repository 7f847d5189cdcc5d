import { createApiClient, type ApiClient } from '../src/api/client';
import type { Schemas } from '../src/api/types';

export type DevAccount = Schemas['SignIn'] & {
  /** A client that sends this account's token. */
  api: ApiClient;
};

export interface SentMail {
  to: string;
  subject: string;
  body: string;
}

/** A client of the dev console's JSON endpoints. */
export class DevConsole {
  constructor(private readonly url: string) {}

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.send('POST', path, JSON.stringify(body));
  }

  /** Creates a session for `email` without a code, and its account if it has none. */
  async signIn(apiUrl: string, email: string): Promise<DevAccount> {
    const signIn = await this.post<Schemas['SignIn']>('/sessions', { email });
    const api = createApiClient(
      { apiUrl, fetch: (request, options) => fetch(request, options) },
      { getToken: () => signIn.token, onTokenRefused: () => undefined },
    );
    return { ...signIn, api };
  }

  /** Returns the mail sent to `address`, oldest first. */
  async getMail(address: string): Promise<SentMail[]> {
    const mail: SentMail[] = await this.get('/mail');
    return mail.filter(({ to }) => to === address);
  }

  async getLatestCode(address: string): Promise<string> {
    const mail = await this.getMail(address);
    const code = mail.flatMap(({ body }) => /\b\d{6}\b/.exec(body) ?? []).at(-1);
    if (code === undefined) {
      throw new Error(`no six-digit code was mailed to ${address}`);
    }
    return code;
  }

  private async send<Result>(method: string, path: string, body?: string): Promise<Result> {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(this.url + path, { method, headers, body });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`dev console answered ${method} ${path} with ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
