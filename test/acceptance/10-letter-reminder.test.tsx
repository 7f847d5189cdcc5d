import { waitFor } from '@testing-library/react-native';
import { enterCase, listReminderDates, renderGuide } from '../support/scamHelp';

test('exporting the bank letter of a transfer produces a PDF and reminders before the deadline', async () => {
  const app = await renderGuide();
  await enterCase(app);
  await app.press('Complaint to your bank');
  await app.press('I did, because I was tricked');
  await app.press('Someone else’s UK account');
  await app.press('No');
  await app.press('Fill in the blanks');
  await app.fill('Your full name', 'Margaret Hughes');
  await app.fill('Your address', '14 Orchard Close\nLudlow');
  await app.fill('Account or card the money came from', 'Ending 4471');
  await app.fill('What happened', 'A caller said he was from my bank.');
  await app.fill('Who was paid', 'J Carter');
  await app.press('Save');

  await app.press('Export as PDF');

  expect(await app.findByText('Bank: expected by 1 Feb 2027')).toBeOnTheScreen();
  expect(app.phone.documents.sharedPdfs).toEqual([
    {
      fileName: 'Complaint to your bank 2027-01-11.pdf',
      html: expect.stringMatching(/size: A4.*Margaret Hughes.*£2,450\.00.*APP reimbursement/s),
    },
  ]);
  await waitFor(() =>
    expect(listReminderDates(app.phone)).toEqual(
      expect.arrayContaining(['2027-01-25', '2027-01-31']),
    ),
  );
});
