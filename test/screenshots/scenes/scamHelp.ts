import { createIncident, type ScamCase } from '../../../src/features/scamHelp/records';
import {
  buildCall,
  buildCalls,
  buildCase,
  buildReply,
  buildStoredLetter,
  COMPLETE_DETAILS,
  LETTER_CASES,
} from '../../fixtures/scamHelp';
import type { LaunchOptions, SceneContext, Scenes } from '../scene';

const NOW = '2027-01-11T10:30:00Z';

async function launchOnCase(
  { launch }: SceneContext,
  overrides: Partial<ScamCase>,
  options: LaunchOptions = {},
) {
  const app = await launch({
    now: NOW,
    prepare(standIns) {
      standIns.notifications.permission = 'granted';
    },
    ...options,
    records: {
      scamIncidents: [createIncident('incident-1', new Date(NOW))],
      scamCases: [buildCase(overrides)],
      scamCalls: [buildCall()],
      ...options.records,
    },
  });
  await app.openTab('Scam help');
  return app;
}

export const scenes: Scenes = {
  async guide({ launch }) {
    const app = await launch({ now: NOW });
    await app.openTab('Scam help');
    await app.capture('guide');
    await app.press('What happened?');
    await app.press('Sent a bank transfer', 'checkbox');
    await app.press('Someone I’m helping', 'radio');
    await app.fill('Their full name', 'Alan Hughes');
    await app.press('Where do they live?');
    await app.press('Scotland', 'radio');
    await app.capture('incident');
    await app.press('Save');
    await app.press('Done: Stop all contact', 'checkbox');
    await app.press('Done: Tell your bank', 'checkbox');
    await app.press('Tell Police Scotland');
    await app.capture('guide-scotland');
    await app.press('Know your refund rights');
    await app.capture('guide-rights');
    await app.press('I sent a bank transfer');
    await app.capture('rights-transfer');
  },

  async newCase({ launch }) {
    const app = await launch({ now: NOW });
    await app.openTab('Scam help');
    await app.press('Start your case');
    await app.capture('case-form');
    await app.fill('Amount', '2.450');
    await app.pickDate('Date of payment', '2027-02-01');
    await app.press('Save my case');
    await app.capture('case-form-invalid');
    await app.fill('Amount', '2,450');
    await app.pickDate('Date of payment', '2027-01-04');
    await app.fill('Bank or provider', 'Example Bank');
    await app.press('Bank transfer', 'radio');
    await app.press('Save my case');
    await app.capture('case-new');
    await app.press('Complaint to your bank');
    await app.capture('letter-question');
    await app.press('I did');
    await app.capture('letter-question-2');
    await app.press('Someone else’s UK account');
    await app.press('Yes');
    await app.capture('letter-blanks');
    await app.press('Fill in the blanks');
    await app.capture('letter-details');
  },

  async noLoss({ launch }) {
    const app = await launch({ now: NOW });
    await app.openTab('Scam help');
    await app.press('Start your case');
    await app.press('No money was lost', 'radio');
    await app.pickDate('When did it happen?', '2027-01-10');
    await app.capture('no-loss-form');
    await app.press('Save my case');
    await app.capture('no-loss-case-empty');
    await app.press('Write it down');
    await app.fill('What happened', 'A caller said he was from my bank, and I read out a code.');
    await app.press('Save');
    await app.press('Add a call');
    await app.fill('Who did you speak to?', 'Priya, fraud team');
    await app.press('Save call');
    await app.capture('no-loss-case');
    await app.press('Case details');
    await app.capture('no-loss-details');
  },

  async relativeInScotland({ launch }) {
    const app = await launch({ now: NOW });
    await app.openTab('Scam help');
    await app.press('Start your case');
    await app.press('Card', 'radio');
    await app.fill('Amount', '£ 4,000');
    await app.pickDate('Date of payment', '2027-01-04');
    await app.fill('Bank or provider', 'Example Bank');
    await app.press('Save my case');
    await app.press('I’m helping someone else');
    await app.press('Someone I’m helping', 'radio');
    await app.fill('Their full name', 'Alan Hughes');
    await app.press('Where do they live?');
    await app.press('Scotland', 'radio');
    await app.press('Save');
    await app.press('They did');
    await app.press('Credit card');
    await app.press('I’d rather not say');
    await app.press('Yes, add the date');
    await app.pickDate('When you told the bank', '2027-01-05');
    await app.press('Save');
    await app.capture('relative-case');
    await app.press('Write to the bank');
    await app.capture('relative-letter');
  },

  async ombudsman(context) {
    const app = await launchOnCase(context, { ...COMPLETE_DETAILS, ...LETTER_CASES.ombudsman });
    await app.press('£2,450.00');
    await app.press('Write to the ombudsman');
    await app.capture('ombudsman-letter');
    await app.press('Export as PDF');
    await app.capture('ombudsman-confirmation');
    await app.press('I’ve sent it');
    await app.capture('ombudsman-case');
  },

  async openCase(context) {
    const app = await launchOnCase(context, { ...COMPLETE_DETAILS, reportedOn: '2027-01-04' });
    await app.capture('guide-with-case');
    await app.openTab('Home');
    await app.capture('home-next-deadline');
    await app.openTab('Scam help');
    await app.press('£2,450.00');
    await app.capture('case');
    await app.press('Bank’s latest date');
    await app.capture('deadline');
    await app.press('Back');
    await app.press('Fraud team');
    await app.capture('call');
    await app.press('Back');
    await app.press('Yes, add its reply');
    await app.press('Refunded in part', 'radio');
    await app.capture('reply');
    await app.press('Back');
    await app.press('Case details');
    await app.capture('case-details');
    await app.press('Dates and references');
    await app.capture('case-dates');
  },

  async letter(context) {
    const app = await launchOnCase(context, COMPLETE_DETAILS);
    await app.press('£2,450.00');
    await app.press('Complaint to your bank');
    await app.capture('letter');
    await app.press('Edit');
    await app.capture('letter-edit');
    await app.press('Back');
    await app.press('Export as PDF');
    await app.capture('letter-confirmation');
    await app.press('I’ve sent it');
    await app.capture('case-letter-sent');
  },

  async finalResponse(context) {
    const app = await launchOnCase(
      context,
      {
        ...COMPLETE_DETAILS,
        complainedOn: '2027-01-05',
        replies: [buildReply('finalResponse', '2027-01-08', 50_000)],
      },
      {
        records: { scamCalls: buildCalls(5) },
        prepare(standIns) {
          standIns.notifications.permission = 'denied';
        },
      },
    );
    await app.press('£2,450.00');
    await app.capture('case-notifications-denied');
    await app.press('Timeline');
    await app.capture('timeline');
    await app.press('Back');
    await app.press('Delete this case');
    await app.capture('case-delete');
  },

  async creditCard(context) {
    const letter = buildStoredLetter('section75', {
      editedBody: 'Dear Sir or Madam,\n\nPlease refund my sofa.',
      firstExportedOn: '2027-01-08',
    });
    const app = await launchOnCase(
      context,
      { ...COMPLETE_DETAILS, ...LETTER_CASES.section75 },
      { records: { scamLetters: [letter] } },
    );
    await app.press('£2,450.00');
    await app.capture('case-letter-unsent');
    await app.press('Section 75 claim');
    await app.capture('letter-outdated');
    await app.press('Back');
    await app.press('Your refund rights');
    await app.capture('case-rights');
    await app.press('Back');
    await app.press('Add a call');
    await app.fill('Who did you speak to?', 'Priya');
    await app.press('Back');
    await app.press('Add a call');
    await app.steer((standIns) => {
      standIns.keyValueStore.isFull = true;
    });
    await app.press('Save call');
    await app.capture('call-save-failed');
  },

  async closed(context) {
    const app = await launchOnCase(context, { isClosedByUser: true });
    await app.press('£2,450.00');
    await app.capture('case-closed');
    await app.steer((standIns) =>
      standIns.notifications.emitTap({ kind: 'reminder', reminderId: '2027-01-11/deleted' }),
    );
    await app.capture('case-missing');
  },

  async refunded(context) {
    const app = await launchOnCase(
      context,
      { ...COMPLETE_DETAILS, replies: [buildReply('refunded', '2027-01-08')] },
      { records: { scamCalls: [] } },
    );
    await app.press('£2,450.00');
    await app.capture('case-refunded');
    await app.press('Timeline');
    await app.press('Calls', 'tab');
    await app.capture('timeline-no-calls');
  },
};
