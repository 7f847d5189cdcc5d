export interface SentMail {
  to: string;
  subject: string;
  body: string;
}

/** A client of the dev console's JSON endpoints. */
export class DevConsole {
  constructor(private readonly url: string) {}

  get(path: string) {
    return this.send('GET', path);
  }

  post(path: string, body: object = {}) {
    return this.send('POST', path, JSON.stringify(body));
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

  private async send(method: string, path: string, body?: string) {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(this.url + path, { method, headers, body });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`dev console answered ${method} ${path} with ${response.status}: ${text}`);
    }
    return text === '' ? undefined : JSON.parse(text);
  }
}
