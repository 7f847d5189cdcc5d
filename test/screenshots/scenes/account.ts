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
    await app.press('Continue without an account');
    await app.capture('home');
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
