import {
  checkEmails,
  createAccountWithEmail,
  createCheckedAccount,
  createProfile,
  createWatchedAccount,
  setBreachTimeout,
} from '../../support/breachSetup';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async signedOut({ launch }) {
    const app = await launch();
    await app.press('Alerts');
    await app.capture('inbox-signed-out');
    await app.press('Back');
    await app.openTab('Check');
    await app.openTab('Email breach');
    await app.capture('check-signed-out');
  },

  async check({ startServer, launch }) {
    const server = await startServer();
    const account = await createAccountWithEmail(server, 'varied@example.com');
    await createProfile(account, 'Nan', ['clean@example.com'], { managed: true });
    const app = await launch({ account });
    await app.press('Alerts');
    await app.waitForText('No alerts');
    await app.capture('inbox-empty');
    await app.press('Check an email');
    await app.capture('check');

    await setBreachTimeout(server, true);
    await app.press('Check for breaches: clean@example.com');
    await app.waitForText('Can’t tell');
    await app.capture('cannot-tell');
    await setBreachTimeout(server, false);
    await app.steer(({ network }) => network.setConnected(false));
    await app.press('Try again');
    await app.waitForText('We couldn’t reach Hearthwatch');
    await app.capture('offline');
    await app.steer(({ network }) => network.setConnected(true));
    await app.press('Try again');
    await app.waitForText('This isn’t proof');
    await app.capture('nothing-found');

    await app.press('Back');
    await app.press('Check for breaches: varied@example.com');
    await app.waitForText('Start at the top');
    await app.capture('results');
    await app.press('Thistle & Thread');
    await app.capture('alert');
    await app.press('Back');
    await app.press('Stealer Logs');
    await app.capture('alert-stealer-log');
    await app.press('Delete alert');
    await app.capture('alert-delete');
  },

  async pendingCheck({ startServer, launch }) {
    const account = await createAccountWithEmail(await startServer(), 'sam@example.com');
    const app = await launch({ account });
    await app.page.route('**/checks', () => undefined);
    await app.openTab('Check');
    await app.openTab('Email breach');
    await app.press('Check for breaches');
    await app.capture('checking');
  },

  async inbox({ startServer, launch }) {
    const account = await createCheckedAccount(await startServer(), 'sam@example.com');
    const nan = await createProfile(account, 'Nan', ['nan@example.com'], { managed: true });
    await checkEmails(account, nan.emailIds);
    const app = await launch({ account });
    await app.press('Alerts');
    await app.waitForText('Everyone');
    await app.capture('inbox');
    await app.press('Mark all as handled');
    await app.waitForText('Nothing to do');
    await app.capture('inbox-all-handled');
    await app.openTab('Handled');
    await app.steer(({ network }) => network.setConnected(false));
    await app.capture('inbox-handled-offline');
  },

  async responsePack({ startServer, launch }) {
    const account = await createWatchedAccount(await startServer(), 'sam@example.com');
    const app = await launch({ account });
    await app.press('Alerts');
    await app.press('Thistle & Thread');
    await app.press('Done: Change your email password', 'checkbox');
    await app.capture('response-pack');
    await app.press('Ask what they held');
    await app.capture('access-request');
  },
};
