import { waitFor } from '@testing-library/react-native';
import { buildCall, NO_LOSS } from '../../fixtures/scamHelp';
import { createPhoneWithCase, renderCase, renderGuide } from '../../support/scamHelp';

async function renderNoLossCase() {
  const app = await renderGuide(await createPhoneWithCase(NO_LOSS, { calls: [buildCall()] }));
  await app.press('No money was lost');
  return app;
}

test('a call can be logged without entering an amount or a bank', async () => {
  const app = await renderGuide();
  await app.press('Start your case');
  await app.press('No money was lost', 'radio');
  await app.pickDate('When did it happen?', '2027-01-10');
  await app.press('Save my case');

  await app.press('Add a call');
  await app.fill('Who did you speak to?', 'Priya');
  await app.press('Save call');

  expect(await app.findByText('Priya')).toBeOnTheScreen();
});

test('the notes and calls reach the case PDF', async () => {
  const app = await renderNoLossCase();
  await app.press('Write it down');
  await app.fill('What happened', 'I read out a code');
  await app.press('Save');

  await app.press('Export case as PDF');

  await waitFor(() =>
    expect(app.phone.documents.sharedPdfs[0]?.html).toMatch(/I read out a code.*Call with Fraud/s),
  );
});

test('the case shows no refund, deadline or letter', async () => {
  const app = await renderNoLossCase();
  await app.findByText('Your case');

  expect(app.queryByText(/refund|^Deadlines$|^Letters$|£/i)).toBeNull();
});

test('adding a payment starts the deadlines and keeps the calls', async () => {
  const app = await renderNoLossCase();

  await app.press('Lost money after all?');
  await app.press('Bank transfer', 'radio');
  await app.fill('Amount', '4000');
  await app.pickDate('Date of payment', '2027-01-06');
  await app.fill('Bank or provider', 'Example Bank');
  await app.press('Save');

  expect(await app.findByText('You: act before 6 Feb 2028')).toBeOnTheScreen();
  expect(app.getByText('Fraud team, Example Bank')).toBeOnTheScreen();
});

test('a case with payments cannot be changed to one without', async () => {
  const app = await renderCase(await createPhoneWithCase());

  await app.press('Case details');
  await app.press('Payments and bank');
  await app.findByText('How was it paid?');

  expect(app.queryByRole('radio', { name: 'No money was lost' })).toBeNull();
});
