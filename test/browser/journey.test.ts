import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DevConsole } from '../../dev/DevConsole';
import { launchBrowser } from './launchBrowser';
import { createPageDriver } from './pageDriver';

/** Covers a first Go build and a first Metro bundle. */
const STARTUP_TIMEOUT_MS = 600_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;

let devProcess;
let urls;

async function findFreePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return String(port);
}

function isListening(url: string): Promise<boolean> {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

async function waitUntil(description: string, timeoutMs: number, isMet: () => Promise<boolean>) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    assert.ok(
      Date.now() < deadline,
      `timed out after ${timeoutMs} ms waiting until ${description}`,
    );
    await sleep(250);
  }
}

/** Signals the whole process group, as Ctrl-C in a terminal does. */
function pressControlC(): void {
  if (devProcess.exitCode === null && devProcess.signalCode === null) {
    process.kill(-devProcess.pid, 'SIGINT');
  }
}

before(async () => {
  const ports = {
    API_PORT: await findFreePort(),
    CONSOLE_PORT: await findFreePort(),
    METRO_PORT: await findFreePort(),
  };
  urls = {
    api: `http://127.0.0.1:${ports.API_PORT}/ready`,
    console: `http://127.0.0.1:${ports.CONSOLE_PORT}`,
    preview: `http://127.0.0.1:${ports.METRO_PORT}`,
  };
  devProcess = spawn('npm', ['run', 'dev', '--', '-temporary-database'], {
    env: { ...process.env, ...ports },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  await waitUntil('the API and Metro listen', STARTUP_TIMEOUT_MS, async () => {
    assert.equal(devProcess.exitCode, null, 'npm run dev exited');
    return (await isListening(urls.api)) && isListening(`${urls.preview}/status`);
  });
});

after(pressControlC);

test('a new user signs in, adds an email and reads its breaches', async (context) => {
  const browser = await launchBrowser();
  context.after(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const app = createPageDriver(page);
  await page.goto(urls.preview, { timeout: STARTUP_TIMEOUT_MS });

  await app.fill('Email address', 'Sam@Example.com');
  await app.press('Email me a code');
  await app.waitForText('Check your email');
  await app.fill(
    'Six-digit code',
    await new DevConsole(urls.console).getLatestCode('sam@example.com'),
  );
  await app.press('Profiles');
  await app.press('Add a profile');
  await app.fill('Name', 'Sam');
  await app.press('Save profile');
  await app.press('Add an email');
  await app.fill('Email address', 'sam@example.com');
  await app.press('This address is mine', 'checkbox');
  await app.press('Add email');
  await app.press('Check for breaches');
  await app.press('Thistle & Thread');

  await app.waitForText('What was taken');
  assert.deepEqual(pageErrors, []);
});

test('Ctrl-C stops the API, the console and Metro', async () => {
  pressControlC();

  await waitUntil('nothing listens', SHUTDOWN_TIMEOUT_MS, async () => {
    const states = await Promise.all(Object.values<string>(urls).map(isListening));
    return !states.includes(true);
  });
});
