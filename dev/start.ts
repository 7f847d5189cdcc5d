import { spawnSync } from 'node:child_process';
import path from 'node:path';
import concurrently from 'concurrently';
import { announceSampleHousehold } from './sampleHousehold';

const SERVER_BINARY = path.resolve('server/bin/dev');
const apiPort = process.env.API_PORT ?? '8080';
const consolePort = process.env.CONSOLE_PORT ?? '8090';
const metroPort = process.env.METRO_PORT ?? '8081';

// `go run` would not pass a stop signal on to the server, so the binary is built and run directly.
console.log('Building the dev server…');
const build = spawnSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], {
  stdio: 'inherit',
});
if (build.error) {
  console.error('Go was not found on PATH. Install Go 1.26 or later from https://go.dev/dl.');
}
if (build.status !== 0) {
  process.exit(1);
}

const serverFlags = [
  `-address=:${apiPort}`,
  `-console-address=127.0.0.1:${consolePort}`,
  ...process.argv.slice(2),
];

announceSampleHousehold(`http://127.0.0.1:${apiPort}`, `http://127.0.0.1:${consolePort}`).catch(
  (error) => console.error('The sample household was not created:', error),
);

concurrently(
  [
    { command: `"${SERVER_BINARY}" ${serverFlags.join(' ')}` },
    {
      command: `expo start dev --go --port ${metroPort}`,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  // Expo prints its QR code only when it has the terminal itself.
  { raw: true, killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  process.exitCode = 1;
});
