import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const DEV_DIRECTORY = path.resolve('dev');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Builds the dev entry point for the browser, and serves it on a loopback port. */
export async function startPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const file = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    if (existsSync(file)) {
      createReadStream(file).pipe(response);
    } else {
      response.writeHead(404).end();
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
