import type { SceneApp, SceneContext, Scenes } from '../scene';

async function openPanel(app: SceneApp): Promise<SceneApp> {
  await app.openTab('Check');
  await app.press('Firm', 'tab');
  return app;
}

async function launchSignedIn({ startServer, launch }: SceneContext) {
  const server = await startServer();
  const account = await server.signIn('sam@example.com');
  return { server, app: await openPanel(await launch({ account })) };
}

async function search(app: SceneApp, query: string): Promise<void> {
  await app.fill('Firm name or number', query);
  await app.press('Find this firm');
}

/** Checks `website` from the contact form, captures the result and returns to the form. */
async function captureResult(app: SceneApp, name: string, website: string): Promise<void> {
  await app.fill('Their website', website);
  await app.press('Check this firm');
  await app.waitForText('What we checked');
  await app.capture(name);
  await app.press('Back');
}

export const scenes: Scenes = {
  async genuineFirmAndClones(context) {
    const { app } = await launchSignedIn(context);
    await app.capture('panel');
    await search(app, 'Northgate Capital');
    await app.waitForText('None of these');
    await app.capture('search');
    await app.press('Northgate Capital Ltd');
    await app.capture('contact');
    await app.fill('Their website', 'northgate');
    await app.press('Check this firm');
    await app.waitForText('Enter one website address');
    await app.capture('contact-invalid');
    await captureResult(app, 'result-ok', 'northgate.example');
    await captureResult(app, 'result-no-contact', '');
    await captureResult(app, 'result-listed-clone', 'northgate-bonds.example');
    await captureResult(app, 'result-unlisted-clone', 'northgate-capital.example');
  },

  async registerTimeout(context) {
    const { app, server } = await launchSignedIn(context);
    await server.console.post('/timeouts', { provider: 'fcaRegister' });
    await search(app, 'Northgate Capital');
    await app.waitForText('None of these');
    await app.capture('search-incomplete');
    await app.press('NORTHGATE CAPITAL LIMITED');
    await captureResult(app, 'result-timeout', 'northgate-capital.example');
  },

  async firmInAdministration(context) {
    const { app } = await launchSignedIn(context);
    await search(app, 'Fernhill');
    await app.press('Fernhill Savings plc');
    await captureResult(app, 'result-notice', 'fernhill.example');
  },

  async unlistedFirm(context) {
    const { app } = await launchSignedIn(context);
    await search(app, 'Apex Global Wealth');
    await app.waitForText('No firm found');
    await app.capture('search-empty');
    await app.press('Check it anyway');
    await captureResult(app, 'result-not-found', 'apex-wealth.pages.dev');
  },

  async domain(context) {
    const { app } = await launchSignedIn(context);
    await app.press('Check a website');
    await app.capture('domain');
    const domains = { new: 'northgate-capital.example', old: 'northgate.example' };
    for (const [age, domain] of Object.entries(domains)) {
      await app.fill('Website address', domain);
      await app.press('Check this website');
      await app.waitForText('What we checked');
      await app.capture(`domain-${age}`);
      await app.press('Back');
    }
  },

  async warnings(context) {
    const { app } = await launchSignedIn(context);
    await app.press('Recent FCA warnings');
    await app.waitForText('Swiftmoor Loans');
    await app.capture('warnings');
  },

  async withoutAnswer(context) {
    const { app } = await launchSignedIn(context);
    await app.page.route('**/firms/search', () => undefined);
    await search(app, 'Northgate');
    await app.capture('search-loading');
    await app.press('Back');
    await app.page.route('**/firms/search', (route) => route.abort());
    await search(app, 'Fernhill');
    await app.waitForText('You’re offline');
    await app.capture('search-offline');
  },

  async signedOut({ launch }) {
    const app = await openPanel(await launch());
    await search(app, 'Northgate');
    await app.waitForText('Sign in to check');
    await app.capture('search-signed-out');
  },
};
