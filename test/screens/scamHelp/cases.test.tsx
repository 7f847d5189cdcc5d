import { waitFor } from '@testing-library/react-native';
import { caseCollection } from '../../../src/features/scamHelp/collections';
import {
  buildCall,
  buildCalls,
  buildStoredLetter,
  CASE_ID,
  COMPLETE_DETAILS,
} from '../../fixtures/scamHelp';
import { openDatabase } from '../../support/renderApp';
import { createPhoneWithCase, enterCase, renderCase, renderGuide } from '../../support/scamHelp';

const REPORTED = { ...COMPLETE_DETAILS, reportedOn: '2027-01-04' };

describe('the case form', () => {
  test('shows a pasted amount exactly', async () => {
    const app = await renderGuide();

    await enterCase(app, '£1,250.5');

    expect(await app.findByText('£1,250.50')).toBeOnTheScreen();
  });

  test('explains an ambiguous amount', async () => {
    const app = await renderGuide();

    await enterCase(app, '1.250');

    expect(await app.findByText(/Put a full stop before the pence only/)).toBeOnTheScreen();
  });

  test('explains a future date', async () => {
    const app = await renderGuide();
    await app.press('Start your case');

    await app.pickDate('Date of payment', '2027-01-12');
    await app.press('Save my case');

    expect(await app.findByText(/That date is in the future/)).toBeOnTheScreen();
  });

  test('survives the app being killed', async () => {
    const app = await renderGuide();
    await app.press('Start your case');
    await app.fill('Amount', '1,2');
    app.unmount();

    const relaunchedApp = await renderGuide(app.phone);
    await relaunchedApp.press('Start your case');

    expect(await relaunchedApp.findByLabelText('Amount')).toHaveDisplayValue('1,2');
  });

  test('leaves no draft when nothing was typed', async () => {
    const app = await renderGuide();
    await app.press('Start your case');
    await app.press('Back');

    await app.press('Start your case');

    expect(app.queryByText(/We kept what you typed/)).toBeNull();
  });

  test('starts empty for a second case', async () => {
    const app = await renderGuide();
    await enterCase(app);
    await app.findByText('Your case');
    await app.press('Back');

    await app.press('Add a case');

    expect(await app.findByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('saves on a second attempt after storage failed', async () => {
    const app = await renderGuide();
    app.phone.keyValueStore.isFull = true;
    await enterCase(app);
    await app.findByText('That didn’t save');

    app.phone.keyValueStore.isFull = false;
    await app.press('Save my case');

    expect(await app.findByText('£2,450.00')).toBeOnTheScreen();
  });

  test('adds a second payment to the total', async () => {
    const app = await renderCase(await createPhoneWithCase());
    await app.press('Case details');
    await app.press('Payments and bank');

    await app.press('Add another payment');
    await app.fill('Amount of payment 2', '50');
    await app.pickDate('Date of payment 2', '2027-01-05');
    await app.press('Save');

    expect(await app.findByText('£2,500.00 · Example Bank')).toBeOnTheScreen();
  });
});

test('an old draft of another section does not overwrite newer notes', async () => {
  const app = await renderCase(await createPhoneWithCase({ ...COMPLETE_DETAILS, notes: 'Old' }));
  async function openLetterDetails() {
    await app.press('Complaint to your bank');
    await app.press('Change the details');
  }
  await openLetterDetails();
  await app.fill('Your full name', 'M Hughes');
  await app.press('Back');
  await app.press('Back');
  await app.press('Case details');
  await app.press('What happened');
  await app.fill('What happened', 'New');
  await app.press('Save');
  await app.findByText('Answers that change your rights');
  await app.press('Back');

  await openLetterDetails();

  expect(await app.findByLabelText('What happened')).toHaveDisplayValue('New');
});

test('a new case asks whether the bank was told before any question is answered', async () => {
  const app = await renderCase(await createPhoneWithCase());

  expect(await app.findByText('Have you told the bank?')).toBeOnTheScreen();
});

test('the first question lets a relative answer on someone’s behalf', async () => {
  const app = await renderCase(await createPhoneWithCase());

  await app.press('I’m helping someone else');
  await app.press('Someone I’m helping', 'radio');
  await app.fill('Their full name', 'Alan Hughes');
  await app.press('Save');

  expect(await app.findByText('They did, because they were tricked')).toBeOnTheScreen();
});

test('a second case starts with the writer’s name', async () => {
  const app = await renderGuide(await createPhoneWithCase(COMPLETE_DETAILS));
  await enterCase(app, '50');

  await app.press('Case details');
  await app.press('Your name and address');

  expect(await app.findByLabelText('Your full name')).toHaveDisplayValue('Margaret Hughes');
});

test('a referred case says how to record the outcome', async () => {
  const app = await renderCase(
    await createPhoneWithCase({ ...REPORTED, referredOn: '2027-01-08' }),
  );

  expect(await app.findByText(/If the money comes back, add that as a reply/)).toBeOnTheScreen();
});

test('an answer changes the deadlines', async () => {
  const app = await renderCase(await createPhoneWithCase());

  await app.press('Someone else, without permission');

  expect(await app.findByText('Last day to tell the bank')).toBeOnTheScreen();
});

test('the previous question can be answered again', async () => {
  const app = await renderCase(await createPhoneWithCase({ authorisedBy: 'customer' }));

  await app.press('Change my last answer');

  expect(await app.findByText('Who made the payment?')).toBeOnTheScreen();
});

test('the date of telling the bank starts its clock', async () => {
  const app = await renderCase(await createPhoneWithCase(COMPLETE_DETAILS));

  await app.press('Yes, add the date');
  await app.pickDate('When you told the bank', '2027-01-05');
  await app.press('Save');

  expect(await app.findByText('Bank: expected by 12 Jan 2027')).toBeOnTheScreen();
});

test.each([
  ['Final response', 'Last day to go to the ombudsman'],
  ['Refund refused', 'You can make a complaint'],
  ['Refunded in full', 'The bank refunded you'],
])('answering "Has the bank replied?" with %s shows "%s"', async (replyLabel, expectedText) => {
  const app = await renderCase(await createPhoneWithCase(REPORTED));

  await app.press('Yes, add its reply');
  await app.press(replyLabel, 'radio');
  await app.pickDate('Date of the reply', '2027-01-08');
  await app.press('Save reply');

  expect(await app.findByText(expectedText)).toBeOnTheScreen();
});

describe('calls', () => {
  test('an edit shows in the case', async () => {
    const app = await renderCase(await createPhoneWithCase({}, { calls: [buildCall()] }));

    await app.press('Fraud team');
    await app.fill('Who did you speak to?', 'Priya');
    await app.press('Save call');

    expect(await app.findByText('Priya')).toBeOnTheScreen();
  });

  test('a call can be deleted', async () => {
    const app = await renderCase(await createPhoneWithCase({}, { calls: [buildCall()] }));

    await app.press('Fraud team');
    await app.press('Delete this call');
    await app.press('Delete');

    expect(await app.findByText('No calls yet')).toBeOnTheScreen();
  });

  test('long notes with markup and emoji reach the case PDF as typed', async () => {
    const padding = 'x'.repeat(20_000);
    const app = await renderCase(await createPhoneWithCase());
    await app.press('Add a call');
    await app.fill('Who did you speak to?', 'Jo');
    await app.fill('What was said?', `<b> & 😟 ${padding}`);
    await app.press('Save call');

    await app.press('Export case as PDF');

    await waitFor(() =>
      expect(app.phone.documents.sharedPdfs[0]?.html).toContain(`&lt;b&gt; &amp; 😟 ${padding}`),
    );
  });

  test('a case with 500 calls draws only the latest three', async () => {
    const app = await renderCase(await createPhoneWithCase({}, { calls: buildCalls(500) }));

    expect(await app.findAllByText(/^Adviser \d+$/)).toHaveLength(3);
  });

  test('the list of 500 calls is virtualised', async () => {
    const app = await renderCase(await createPhoneWithCase({}, { calls: buildCalls(500) }));

    await app.press('See all 500 calls');

    expect((await app.findAllByText(/^Call with/)).length).toBeLessThan(50);
  });

  test('saving one more call writes no other record', async () => {
    const app = await renderCase(await createPhoneWithCase({}, { calls: buildCalls(500) }));
    await app.press('Add a call');
    await app.fill('Who did you speak to?', 'Jo');
    const multiSet = jest.spyOn(app.phone.keyValueStore, 'multiSet');

    await app.press('Save call');
    await app.findByText('See all 501 calls');

    expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
  });
});

describe('deleting a case', () => {
  test('removes its calls, letters, steps and drafts', async () => {
    const records = { calls: [buildCall()], letters: [buildStoredLetter('authorisedTransfer')] };
    const app = await renderCase(await createPhoneWithCase({}, records));
    await app.press('Add a call');
    await app.fill('Who did you speak to?', 'Jo');
    await app.press('Back');

    await app.press('Delete this case');
    await app.press('Delete');
    await app.findByText('Start your case and letters');

    expect(
      (await app.phone.keyValueStore.getAllKeys()).filter((key) => key.includes('scam')),
    ).toEqual([]);
  });

  test('keeps the case when cancelled', async () => {
    const app = await renderCase(await createPhoneWithCase());

    await app.press('Delete this case');
    await app.press('Cancel');

    expect((await openDatabase(app.phone)).get(caseCollection, CASE_ID)).toBeDefined();
  });
});
