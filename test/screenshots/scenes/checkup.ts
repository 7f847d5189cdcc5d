import { type Choice, QUESTION_IDS, type QuestionId } from '../../../src/content/checkup/questions';
import { createCheckedAccount } from '../../support/breachSetup';
import type { SceneApp, Scenes } from '../scene';

const NOW = '2027-01-11T09:30:00.000Z';

const MIXED_CHOICES: Partial<Record<QuestionId, Choice>> = {
  passwordManager: 'no',
  twoStepEmail: 'no',
  mobileAccountPassword: 'unsure',
  simPin: 'no',
  socialPrivacy: 'no',
};

const PROFILES = [
  { id: 'own', displayName: 'Sam', isAdult: true, createdAt: NOW },
  {
    id: '6f1c3c1e-5d0b-4b6e-9a57-0d1f6a3b2c11',
    displayName: 'Great-aunt Wilhelmina',
    isAdult: true,
    createdAt: NOW,
  },
];

const SCORE_ENTRIES = [
  { date: '2026-08-03', score: 18 },
  { date: '2026-09-21', score: 29 },
  { date: '2026-10-12', score: 41 },
  { date: '2026-11-30', score: 30 },
  { date: '2027-01-04', score: 33 },
];

/** Returns the owner's stored check-up, in which every answer is "yes" except those in `choices`. */
function createRecords(choices: Partial<Record<QuestionId, Choice>>, answeredAt = NOW) {
  const owner = { id: 'own', profileId: 'own' };
  return {
    profiles: PROFILES,
    checkupAnswers: QUESTION_IDS.map((questionId) => ({
      id: `own/${questionId}`,
      profileId: 'own',
      questionId,
      choice: choices[questionId] ?? 'yes',
      answeredAt,
    })),
    checkupSocialApps: [{ ...owner, apps: ['facebook', 'whatsapp'], answeredAt }],
    scoreHistories: [{ ...owner, entries: SCORE_ENTRIES }],
  };
}

async function answerQuestion(
  app: SceneApp,
  number: number,
  label: string | RegExp,
): Promise<void> {
  await app.waitForText(`Question ${number} of`);
  await app.press(label, 'radio');
  await app.press(/^(Next|Finish)$/);
}

export const scenes: Scenes = {
  async firstCheckup({ launch }) {
    const app = await launch({ now: NOW });
    await app.capture('home-empty');
    await app.openTab('Check-up');
    await app.capture('tab-empty');
    await app.press('Start check-up');
    await app.capture('question');
    await answerQuestion(app, 1, 'No');
    await app.waitForText('Question 2 of');
    await app.steer((standIns) => (standIns.keyValueStore.isFull = true));
    await answerQuestion(app, 2, 'A few share one');
    await app.capture('question-save-failed');
    await app.steer((standIns) => (standIns.keyValueStore.isFull = false));
    await app.press('Next');
    await answerQuestion(app, 3, 'Yes');
    await app.waitForText('Question 4 of');
    await app.press('Finish later');
    await app.capture('tab-unfinished');
    await app.press('Continue check-up');
    for (let number = 1; number <= 10; number += 1) {
      await answerQuestion(app, number, number % 3 === 0 ? 'I’m not sure' : /^(Yes|All)/);
    }
    await app.press('Facebook', 'checkbox');
    await app.capture('question-apps');
    await app.press('Next');
    for (let number = 12; number <= 14; number += 1) {
      await answerQuestion(app, number, 'Yes');
    }
    await app.waitForText('Check-up complete');
    await app.capture('result');
  },

  async actionPlan({ launch }) {
    const app = await launch({ now: NOW, records: createRecords(MIXED_CHOICES) });
    await app.capture('home');
    await app.openTab('Check-up');
    await app.capture('tab');
    await app.press('About this score');
    await app.capture('score');
    await app.press('Back');
    await app.press('Phone number');
    await app.capture('area');
    await app.press('Back');
    await app.press(/Your action plan/);
    await app.capture('plan');
    await app.press('Turn on two-step login');
    await app.capture('guide-two-step');
    await app.press('Mark as done');
    await app.capture('plan-done');
    await app.press('Lock your SIM');
    await app.press('Sources');
    await app.capture('guide-sim-pin');
    await app.press('Back');
    await app.press('Tighten your Facebook');
    await app.capture('guide-social');
  },

  async breaches({ launch, startServer }) {
    const account = await createCheckedAccount(await startServer(), 'sam@example.com');
    const app = await launch({ now: NOW, account, records: createRecords(MIXED_CHOICES) });
    await app.waitForText('Leaked in a breach');
    await app.capture('home-breached');
    await app.press('See all');
    await app.capture('plan-breached');
    await app.press('Back');
    await app.openTab('Check-up');
    await app.press('Data breaches');
    await app.capture('area-breached');
  },

  async nothingToFix({ launch, startServer }) {
    const account = await createCheckedAccount(await startServer(), 'clean@example.com');
    const app = await launch({ now: NOW, account, records: createRecords({}) });
    await app.waitForText('Well protected');
    await app.openTab('Check-up');
    await app.press(/Your action plan/);
    await app.capture('plan-empty');
  },

  async profiles({ launch }) {
    const app = await launch({ now: NOW, records: createRecords({}) });
    await app.openTab('Check-up');
    await app.press('Change person');
    await app.capture('switcher');
    await app.press('Great-aunt', 'radio');
    await app.capture('tab-managed');
    await app.press('Data breaches');
    await app.capture('area-breaches-unchecked');
  },

  async staleAnswers({ launch }) {
    const app = await launch({ now: NOW, records: createRecords({}, '2026-07-01T09:00:00.000Z') });
    await app.openTab('Check-up');
    await app.capture('tab-stale');
    await app.press('Passwords');
    await app.capture('area-stale');
  },

  async noScreenLock({ launch }) {
    const app = await launch({
      now: NOW,
      records: createRecords({}),
      prepare(standIns) {
        standIns.deviceAuthentication.result = 'noScreenLock';
      },
    });
    await app.openTab('Check-up');
    await app.press('Phone settings');
    await app.capture('area-no-screen-lock');
    await app.press('Set a strong screen lock');
    await app.capture('guide-automatic');
  },
};
