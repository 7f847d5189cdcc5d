import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async signedOut({ launch }) {
    const app = await launch();
    await app.press('Settings');
    await app.capture('signed-out');
    await app.press('Where you live');
    await app.capture('region');
    await app.press('Scotland', 'radio');
    await app.press('Privacy');
    await app.capture('privacy');
    await app.press('Back');
    await app.press('About Hearthwatch');
    await app.capture('about');
    await app.press('Open-source licences');
    await app.capture('licences');
    await app.press('Back');
    await app.press('Back');
    await app.press('Erase this phone’s data');
    await app.capture('erase');
  },
};
