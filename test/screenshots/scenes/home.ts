import { QUESTION_IDS } from '../../../src/content/checkup/questions';
import { createIncident } from '../../../src/features/scamHelp/records';
import { buildCall, buildCase } from '../../fixtures/scamHelp';
import { checkEmails, createProfile, createWatchedAccount } from '../../support/breachSetup';
import type { SceneContext, Scenes } from '../scene';

const EMAIL = 'sam@example.com';
const NOW = '2027-01-11T10:30:00Z';

/** Returns the owner's finished check-up, with "no" to every third question. */
function buildCheckupRecords() {
  const answeredAt = new Date().toISOString();
  return {
    checkupAnswers: QUESTION_IDS.map((questionId, index) => ({
      id: `own/${questionId}`,
      profileId: 'own',
      questionId,
      choice: index % 3 === 0 ? 'no' : 'yes',
      answeredAt,
    })),
    checkupSocialApps: [{ id: 'own', profileId: 'own', apps: ['facebook'], answeredAt }],
  };
}

async function launchWatched({ startServer, launch }: SceneContext) {
  const server = await startServer();
  const account = await createWatchedAccount(server, EMAIL);
  const nan = await createProfile(account, 'Nan', ['nan@example.com'], { managed: true });
  await checkEmails(account, nan.emailIds);
  const app = await launch({
    account,
    records: buildCheckupRecords(),
    prepare({ notifications }) {
      notifications.permission = 'granted';
    },
  });
  await app.waitForText('Watch is active');
  return { server, app };
}

export const scenes: Scenes = {
  async newUser({ launch }) {
    const app = await launch();
    await app.capture('new');
  },

  async scamCase({ launch }) {
    const app = await launch({
      now: NOW,
      records: {
        scamIncidents: [createIncident('incident-1', new Date(NOW))],
        scamCases: [buildCase()],
        scamCalls: [buildCall()],
      },
    });
    await app.waitForText('Not backed up');
    await app.capture('deadline-not-backed-up');
  },

  async watchOff({ launch }) {
    const app = await launch({ records: buildCheckupRecords() });
    await app.capture('watch-off');
  },

  async watchActive(context) {
    const { app } = await launchWatched(context);
    await app.capture('watch-active');
    await app.steer(({ network }) => network.setConnected(false));
    await app.waitForText('You’re offline');
    await app.capture('offline');
  },

  async expiredSession(context) {
    const { server, app } = await launchWatched(context);
    await server.console.post('/clock', { days: '91' });
    await app.steer(({ appState }) => {
      appState.setStatus('background');
      appState.setStatus('active');
    });
    await app.waitForText('Please sign in again');
    await app.capture('expired-session');
  },

  async watchLate({ startServer, launch }) {
    const server = await startServer();
    const account = await createWatchedAccount(server, EMAIL);
    const { now } = await server.console.post('/clock', { days: '3' });
    const app = await launch({
      account,
      now,
      prepare({ notifications }) {
        notifications.permission = 'denied';
      },
    });
    await app.waitForText('Notifications are off');
    await app.capture('watch-late');
  },

  async watchPaused(context) {
    const { server, app } = await launchWatched(context);
    const { now } = await server.console.post('/clock', { days: '46' });
    await app.steer(({ network, clock, appState }, timestamp) => {
      network.setConnected(false);
      appState.setStatus('background');
      clock.setNow(new Date(timestamp));
      appState.setStatus('active');
    }, now);
    await app.waitForText('Watch is paused');
    await app.capture('watch-paused');
    await app.steer(({ network }) => network.setConnected(true));
    await app.waitForText('Watch is back on');
    await app.capture('watch-resumed');
  },

  async planLapsed({ startServer, launch }) {
    const server = await startServer();
    await createWatchedAccount(server, EMAIL);
    const { now } = await server.console.post('/clock', { days: '370' });
    const app = await launch({ account: await server.signIn(EMAIL), now });
    await app.waitForText('Watch has stopped');
    await app.capture('plan-lapsed');
  },
};
