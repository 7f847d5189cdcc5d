import { createSampleHousehold } from '../../../dev/sampleHousehold';
import { buildCall, buildCase, COMPLETE_DETAILS } from '../../fixtures/scamHelp';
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

  async changeEmail({ startServer, launch }) {
    const server = await startServer();
    await server.signIn('taken@example.com');
    const account = await server.signIn('margaret.featherstonehaugh1948@example.co.uk');
    const app = await launch({ account });
    await app.press('Settings');
    await app.capture('signed-in');
    await app.press('Sign out');
    await app.capture('sign-out');
    await app.press('Cancel');
    await app.press('Change sign-in address');
    await app.capture('change-email');
    await app.fill('New email address', 'taken@example.com');
    await app.press('Email me a code');
    await app.waitForText('Check your email');
    await app.fill('Six-digit code', await server.console.getLatestCode('taken@example.com'));
    await app.waitForText('already uses this address');
    await app.capture('change-email-in-use');
  },

  async exportFile({ startServer, launch }) {
    const server = await startServer();
    const app = await launch({
      account: await createSampleHousehold(server.console, server.apiUrl),
      records: { scamCases: [buildCase(COMPLETE_DETAILS)], scamCalls: [buildCall()] },
    });
    await app.press('Settings');
    await app.press('Export your data', 'link');
    await app.page.waitForFunction(() => window.standIns.documents.sharedFiles.length > 0);
    const html = await app.steer(({ documents }) => documents.sharedFiles[0]?.text ?? '');
    await app.page.goto('about:blank');
    await app.page.setContent(html);
    await app.page.screenshot({ path: 'screenshots/settings/export-file.png', fullPage: true });
  },
};
