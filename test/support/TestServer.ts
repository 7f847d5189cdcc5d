import { execFileSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DevConsole, type DevAccount } from '../../dev/DevConsole';

const SERVER_BINARY = path.resolve('server/bin/dev');
const SERVER_FLAGS = [
  '-address=127.0.0.1:0',
  '-console-address=127.0.0.1:0',
  '-temporary-database',
];

export type TestAccount = DevAccount;

export function buildServer(): void {
  execFileSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], { stdio: 'inherit' });
}

/** Resolves to the URLs in the dev server's `ready` line. Rejects if its output ends first. */
function waitUntilReady(
  child: ChildProcessWithoutNullStreams,
): Promise<{ apiUrl: string; consoleUrl: string }> {
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [, apiUrl, consoleUrl] = /^ready api=(\S+) console=(\S+)/.exec(line) ?? [];
      if (apiUrl && consoleUrl) {
        resolve({ apiUrl, consoleUrl });
      }
    });
    child.on('close', () => reject(new Error(`dev server exited before it was ready:\n${output}`)));
  });
}

/** A dev server process with a database of its own, which is dropped when it stops. */
export class TestServer {
  private constructor(
    private readonly child: ChildProcessWithoutNullStreams,
    readonly apiUrl: string,
    readonly console: DevConsole,
  ) {}

  static async start(): Promise<TestServer> {
    const child = spawn(SERVER_BINARY, SERVER_FLAGS);
    const { apiUrl, consoleUrl } = await waitUntilReady(child);
    return new TestServer(child, apiUrl, new DevConsole(consoleUrl));
  }

  async stop(): Promise<void> {
    this.child.kill('SIGTERM');
    await once(this.child, 'close');
  }

  /** Creates a session for `email`, and its account if it has none. */
  signIn(email: string): Promise<TestAccount> {
    return this.console.signIn(this.apiUrl, email);
  }
}
