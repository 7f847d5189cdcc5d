import { checkCollection } from '../../../src/features/messageCheck/history/checkRecords';
import { FAMILY_SCAM, PARCEL_SCAM } from '../../fixtures/messageCheck';
import { createPhone, openDatabase, type Phone } from '../../support/renderApp';
import { checkText, FIELD_LABEL, openCheckTab } from './checkSteps';

async function countStoredChecks(phone: Phone): Promise<number> {
  return (await openDatabase(phone)).getAll(checkCollection).length;
}

async function openHistoryWithFirmCheck() {
  const phone = createPhone();
  const database = await openDatabase(phone);
  await database.put(checkCollection, {
    id: 'firm',
    createdAt: '2027-01-04T10:00:00.000Z',
    kind: 'firm',
    input: 'Northgate Capital Ltd',
    verdict: 'risk',
    reasons: [{ tone: 'danger', title: 'On the FCA warning list' }],
  });
  const app = await openCheckTab(phone);
  await app.press('Check history');
  return app;
}

test('reopens a message check after a restart', async () => {
  const firstRun = await checkText(PARCEL_SCAM);
  await firstRun.findByText('Delivery scam');
  firstRun.unmount();
  const app = await openCheckTab(firstRun.phone);

  await app.press('Likely scam');

  expect(await app.findByText('The link imitates Royal Mail')).toBeOnTheScreen();
});

test('reopens a firm check with its date and reasons', async () => {
  const app = await openHistoryWithFirmCheck();

  await app.press('Warning signs');

  expect(await app.findByText('Checked on 4 January 2027')).toBeOnTheScreen();
  expect(app.getByText('On the FCA warning list')).toBeOnTheScreen();
});

test('deletes one check after confirmation', async () => {
  const app = await openHistoryWithFirmCheck();
  await app.press('Warning signs');

  await app.press('Delete this check');
  await app.press(/^Delete$/);

  expect(await app.findByText('No checks yet')).toBeOnTheScreen();
});

test('deletes all checks after confirmation', async () => {
  const app = await openHistoryWithFirmCheck();

  await app.press('Delete all checks');
  await app.press(/^Delete$/);

  await app.findByText('No checks yet');
  expect(await countStoredChecks(app.phone)).toBe(0);
});

test('keeps the checks when deletion is cancelled', async () => {
  const app = await openHistoryWithFirmCheck();

  await app.press('Delete all checks');
  await app.press('Cancel');

  expect(await countStoredChecks(app.phone)).toBe(1);
});

describe('when storage is full', () => {
  async function checkWithFullStorage() {
    const app = await openCheckTab();
    app.phone.keyValueStore.isFull = true;
    await app.fill(FIELD_LABEL, FAMILY_SCAM);
    await app.press('Check it');
    return app;
  }

  test('shows the verdict and the failed save', async () => {
    const app = await checkWithFullStorage();

    expect(await app.findByText('This check isn’t in your history')).toBeOnTheScreen();
    expect(app.getByRole('heading', { name: 'Likely scam' })).toBeOnTheScreen();
  });

  test('saves on retry', async () => {
    const app = await checkWithFullStorage();
    await app.findByText('This check isn’t in your history');
    app.phone.keyValueStore.isFull = false;

    await app.press('Try again');

    expect(await countStoredChecks(app.phone)).toBe(1);
  });
});

test('lists a forwarded email without its rule of hyphens', async () => {
  const app = await checkText(`---------- Forwarded message ---------\n${FAMILY_SCAM}`);

  await app.press('Check another');

  expect(await app.findByText(/^Forwarded message Hi Mum/)).toBeOnTheScreen();
});
