import {
  createAccountWithEmail,
  createProfile,
  createWatchedAccount,
} from '../../support/breachSetup';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async noPlan({ launch }) {
    const app = await launch();
    await app.press('Watch is off');
    await app.capture('no-plan');
  },

  async consent({ startServer, launch }) {
    const server = await startServer();
    const account = await createAccountWithEmail(server, 'sam@example.com');
    await createProfile(account, 'Nan', ['clean-nan@example.com'], { managed: true });
    await server.console.post('/plans', { email: 'sam@example.com' });
    const app = await launch({ account });
    await app.press('Watch is off');
    await app.waitForText('Who is watched');
    await app.capture('off');
    await app.press('Watch Nan’s emails', 'switch');
    await app.capture('consent');
    await app.press('Nan has agreed', 'checkbox');
    await app.press('Turn on Watch');
    await app.waitForText('Nearly there');
    await app.capture('awaiting-verification');
    await app.press('Done');
    await app.press('Watch my emails', 'switch');
    await app.press('I agree', 'checkbox');
    await app.press('Turn on Watch');
    await app.waitForText('Watch is on');
    await app.capture('turned-on');
    await app.press('Done');
    await app.capture('active');
  },

  async setup({ startServer, launch }) {
    const server = await startServer();
    const account = await server.signIn('sam@example.com');
    await server.console.post('/plans', { email: 'sam@example.com' });
    const app = await launch({ account });
    await app.press('Watch is off');
    await app.capture('no-profile');
    await app.press('Add someone you look after');
    await app.fill('Name', 'Nan');
    await app.press('They’ve agreed', 'checkbox');
    await app.capture('setup-profile');
    await app.press('Save profile');
    await app.fill('Email address', 'nan@example.com');
    await app.capture('setup-email');
  },

  async notices({ startServer, launch }) {
    const server = await startServer();
    const account = await createWatchedAccount(server, 'sam@example.com');
    const { now } = await server.console.post('/clock', { days: '3' });
    const app = await launch({
      account,
      now,
      prepare({ notifications }) {
        notifications.permission = 'denied';
      },
    });
    await app.waitForText('Notifications are off');
    await app.press('Watch is active');
    await app.capture('late');
  },

  async lapse({ startServer, launch }) {
    const server = await startServer();
    await createWatchedAccount(server, 'sam@example.com');
    const { now } = await server.console.post('/clock', { days: '370' });
    const app = await launch({ account: await server.signIn('sam@example.com'), now });
    await app.waitForText('Watch has stopped');
    await app.press('Watch is off');
    await app.capture('lapsed');
  },
};
