import type { SceneApp, Scenes } from '../scene';

async function openKit(app: SceneApp): Promise<void> {
  await app.openTab('Tools');
  await app.press('Identity exposure kit');
}

export const scenes: Scenes = {
  async withoutPlan({ launch }) {
    const app = await launch();
    await openKit(app);
    await app.capture('plan-prompt');
  },

  async withPlan({ launch, startServer }) {
    const server = await startServer();
    const account = await server.signIn('sam@example.com');
    await server.console.post('/plans', { email: 'sam@example.com' });
    const app = await launch({ account });
    await openKit(app);
    await app.waitForText('0 of 5 done');
    await app.capture('steps');
    await app.press('Done: Get your Experian report', 'checkbox');
    await app.press('Consider Cifas');
    await app.capture('cifas');

    const offlineApp = await launch({
      account,
      prepare: (standIns) => standIns.network.setConnected(false),
    });
    await openKit(offlineApp);
    await offlineApp.capture('offline');
  },
};
