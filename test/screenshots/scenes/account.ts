import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async welcome({ launch }) {
    const app = await launch({ showsWelcome: true });
    await app.capture('welcome');
    await app.fill('Email address', 'sam@example');
    await app.press('Email me a code');
    await app.capture('welcome-invalid-address');
    await app.fill('Email address', 'sam@example.com');
    await app.press('Email me a code');
    await app.waitForText('You’re offline');
    await app.capture('welcome-offline');
  },

  async wrongCode({ startServer, launch }) {
    const server = await startServer();
    const app = await launch({ showsWelcome: true });
    await app.fill('Email address', 'sam@example.com');
    await app.press('Email me a code');
    await app.waitForText('Check your email');
    const code = await server.console.getLatestCode('sam@example.com');
    await app.fill('Six-digit code', code === '000000' ? '111111' : '000000');
    await app.waitForText('That code isn’t right');
    await app.capture('wrong-code');
  },

  async otherAccount({ startServer, launch }) {
    const server = await startServer();
    const account = await server.signIn('pat@example.com');
    await account.api.DELETE('/session');
    const app = await launch({ account });
    await app.press('Settings');
    await app.waitForText('Sign in again');
    await app.capture('session-ended');
    await app.press('Sign in again');
    await app.fill('Email address', 'sam@example.com');
    await app.press('Email me a code');
    await app.waitForText('Check your email');
    await app.fill('Six-digit code', await server.console.getLatestCode('sam@example.com'));
    await app.waitForText('This phone has someone else’s records');
    await app.capture('other-account');
  },

  async recovery({ launch }) {
    const app = await launch({
      prepare(standIns) {
        standIns.keyValueStore.isUnreadable = true;
      },
    });
    await app.capture('recovery');
  },
};
