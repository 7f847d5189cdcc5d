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

/** Signs in as `email` from a screen that shows the sign-in form. */
export async function completeSignIn(
  app: RunningApp,
  server: TestServer,
  email: string,
): Promise<void> {
  await app.fill('Email address', email);
  await app.press('Email me a code');
  await app.findByLabelText('Six-digit code');
  await app.fill('Six-digit code', await server.console.getLatestCode(email));
}
