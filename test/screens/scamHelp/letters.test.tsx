import { waitFor } from '@testing-library/react-native';
import type { Letter, ScamCase } from '../../../src/features/scamHelp/records';
import { buildStoredLetter, COMPLETE_DETAILS, LETTER_CASES } from '../../fixtures/scamHelp';
import { createPhoneWithCase, listReminderDates, renderCase } from '../../support/scamHelp';

const COMPLAINT_DUE = 'Bank: expected by 1 Feb 2027';

async function renderLetter(overrides: Partial<ScamCase> = {}, letter?: Partial<Letter>) {
  const letters = letter ? [buildStoredLetter('authorisedTransfer', letter)] : [];
  const app = await renderCase(
    await createPhoneWithCase({ ...COMPLETE_DETAILS, ...overrides }, { letters }),
  );
  await app.press('Complaint to your bank');
  return app;
}

test('switches to the letter that fits the answers', async () => {
  const app = await renderLetter({ authorisedBy: null });

  await app.press('Someone else, without permission');

  expect(await app.findByText(/Regulation 76/)).toBeOnTheScreen();
});

test('names the blanks before exporting', async () => {
  const app = await renderLetter({ writerAddress: '' });

  await app.press('Export as PDF');

  expect(await app.findByText('The letter still says [Your address].')).toBeOnTheScreen();
  expect(app.phone.documents.sharedPdfs).toEqual([]);
});

test('shares the letter as text', async () => {
  const app = await renderLetter();

  await app.press('Share');

  await waitFor(() => expect(app.phone.documents.sharedTexts[0]).toContain('Dear Sir or Madam'));
});

test('copies the edited text', async () => {
  const app = await renderLetter();
  await app.press('Edit');
  await app.fill('Letter text', 'My own words');
  await app.press('Save');

  await app.press('Copy');

  await waitFor(() => expect(app.phone.clipboard.text).toBe('My own words'));
});

test.each(['Share', 'Copy'])('%s starts the provisional deadline', async (actionLabel) => {
  const app = await renderLetter();

  await app.press(actionLabel);

  expect(await app.findByText(COMPLAINT_DUE)).toBeOnTheScreen();
});

test('exporting again does not move the deadline', async () => {
  const app = await renderLetter({}, { firstExportedOn: '2027-01-06' });

  await app.press('Export as PDF');

  expect(await app.findByText('Bank: expected by 27 Jan 2027')).toBeOnTheScreen();
});

test('the sent date corrects the reminders', async () => {
  const app = await renderLetter({}, { firstExportedOn: '2027-01-06' });

  await app.press('Mark as sent');
  await app.pickDate('I sent it on', '2027-01-11');
  await app.press('I’ve sent it');

  await waitFor(() => expect(listReminderDates(app.phone)).toContain('2027-01-31'));
});

test('a failed PDF is reported and starts no deadline', async () => {
  const app = await renderLetter();
  app.phone.documents.sharePdf = () => Promise.reject(new Error('print failed'));

  await app.press('Export as PDF');

  expect(await app.findByText('Something went wrong')).toBeOnTheScreen();
  expect(listReminderDates(app.phone)).not.toContain('2027-01-31');
});

test('keeps edits when the case has changed and the update is cancelled', async () => {
  const app = await renderLetter({}, { editedBody: 'My own words' });

  await app.press('Update the letter');
  await app.press('Cancel');

  expect(await app.findByText('My own words')).toBeOnTheScreen();
});

test('rewrites an edited letter only after confirmation', async () => {
  const app = await renderLetter({}, { editedBody: 'My own words' });

  await app.press('Update the letter');
  await app.press('Replace my edits');

  expect(await app.findByText(/APP reimbursement rules apply/)).toBeOnTheScreen();
});

test('deleting an exported letter removes its deadlines', async () => {
  const app = await renderLetter({}, { firstExportedOn: '2027-01-11' });

  await app.press('Delete this letter');
  await app.press('Delete');
  await app.findByText('Your case');

  expect(app.queryByText(COMPLAINT_DUE)).toBeNull();
});

test('warns when it is too early for the ombudsman', async () => {
  const app = await renderCase(await createPhoneWithCase(COMPLETE_DETAILS));

  await app.press('Letter to the ombudsman');

  expect(await app.findByText('It may be too early')).toBeOnTheScreen();
});

test('updates an unedited letter with one press', async () => {
  const app = await renderLetter({}, { firstExportedOn: '2027-01-06' });

  await app.press('Update the letter');

  expect(await app.findByText(/APP reimbursement rules apply/)).toBeOnTheScreen();
});

test('offers the case record that the ombudsman letter encloses', async () => {
  const app = await renderCase(
    await createPhoneWithCase({ ...COMPLETE_DETAILS, ...LETTER_CASES.ombudsman }),
  );
  await app.press('Write to the ombudsman');
  await app.press('Copy');
  await app.findByText('Your letter is ready');

  await app.press('Export case as PDF');

  await waitFor(() =>
    expect(app.phone.documents.sharedPdfs[0]?.html).toContain('Scam case record'),
  );
});
