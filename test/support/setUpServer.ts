import { createPhone, renderApp, storeSession, type RunningApp } from './renderApp';
import { TestServer, type TestAccount } from './TestServer';

/** Runs one server for the tests of the calling file, and returns a function that gets it. */
export function setUpServer(): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await TestServer.start();
  });
  afterAll(() => server.stop());
  return () => server;
}

/** Launches the app on a new phone that is signed in to `account`. */
export async function renderSignedInApp(
  server: TestServer,
  account: TestAccount,
): Promise<RunningApp> {
  const phone = createPhone(server);
  await storeSession(phone, account);
  return renderApp(phone);
}
