import type { CheckRecord } from '../../../src/features/messageCheck/history/checkRecords';
import { FAMILY_SCAM, GENUINE_TEXT, PARCEL_SCAM, UNCLEAR_TEXT } from '../../fixtures/messageCheck';
import type { SceneApp, Scenes } from '../scene';

const FORWARDED_EMAIL = `---------- Forwarded message ---------
From: PayPal Support <service@paypal-billing.example>
Subject: Your account is limited

Dear customer, ${'we work hard to keep every payment simple and we thank you for choosing us. '.repeat(9)}
We noticed unusual activity on your account. Verify your details immediately at https://paypal.com@account-review.example/login or https://www.google.com/url?q=https://review.example/a`;

const FIRM_CHECK: CheckRecord = {
  id: 'firm',
  createdAt: '2027-01-04T10:00:00.000Z',
  kind: 'firm',
  input: 'Northgate Capital Ltd',
  verdict: 'risk',
  reasons: [
    { tone: 'danger', title: 'Website registration', detail: 'Only 12 days old' },
    { tone: 'success', title: 'Companies House', detail: 'Active since March 2014' },
  ],
};

async function checkText(app: SceneApp, text: string): Promise<void> {
  await app.fill('Text, email or link', text);
  await app.press('Check it');
}

export const scenes: Scenes = {
  async verdicts({ launch }) {
    const app = await launch({ records: { checks: [FIRM_CHECK] } });
    await app.openTab('Check');
    const texts = {
      'scam-link': PARCEL_SCAM,
      'scam-family': FAMILY_SCAM,
      'scam-email': FORWARDED_EMAIL,
      unknown: UNCLEAR_TEXT,
      ok: GENUINE_TEXT,
    };
    for (const [name, text] of Object.entries(texts)) {
      await checkText(app, text);
      await app.capture(name);
      await app.press('Check another');
    }
    await app.fill('Text, email or link', PARCEL_SCAM);
    await app.capture('form-filled');
    await app.press('Check history');
    await app.capture('history');
    await app.press('Likely scam');
    await app.capture('past-message');
    await app.press('Back');
    await app.press('Warning signs');
    await app.capture('past-firm');
    await app.press('Delete this check');
    await app.capture('delete-check');
  },

  async firstUse({ launch }) {
    const app = await launch();
    await app.openTab('Check');
    await app.capture('form-empty');
    await app.press('Check it');
    await app.capture('form-invalid');
    await app.press('Check history');
    await app.capture('history-empty');
  },

  async sharing({ launch }) {
    const app = await launch();
    await app.openTab('Check');
    const shareText = (text: string) =>
      app.steer(({ sharedText, links }, argument) => {
        sharedText.text = argument;
        links.emitUrl('hearthwatch://expo-sharing');
      }, text);
    await shareText('a'.repeat(100_001));
    await app.capture('shared-too-long');
    await app.steer(({ keyValueStore }) => {
      keyValueStore.isFull = true;
    });
    await shareText(FAMILY_SCAM);
    await app.capture('shared-not-saved');
  },
};
