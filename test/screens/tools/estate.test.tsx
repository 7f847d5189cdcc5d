import {
  estateEntryCollection,
  trustedContactCollection,
} from '../../../src/features/estate/collections';
import { buildContact, buildEstateEntry } from '../../fixtures/tools';
import { createPhone, openDatabase, type RunningApp } from '../../support/renderApp';
import { openTool } from './openTools';

/** Opens a list in which Alex gets Mailbox and nobody gets Acorn Bank. */
async function openFilledList() {
  const phone = createPhone();
  const database = await openDatabase(phone);
  await database.put(trustedContactCollection, buildContact());
  await database.put(estateEntryCollection, buildEstateEntry());
  await database.put(
    estateEntryCollection,
    buildEstateEntry({ id: 'entry-2', kind: 'money', service: 'Acorn Bank', contactIds: [] }),
  );
  return openTool('Digital Estate list', phone);
}

async function fillNewEntry(app: RunningApp): Promise<void> {
  await app.press('Add an account');
  await app.fill('Company or service', ' Photobox ');
  await app.press('Kind of account');
  await app.press('Photos and files', 'radio');
}

test('says that the list is not a will', async () => {
  const app = await openTool('Digital Estate list');

  expect(await app.findByText('This is not a will')).toBeOnTheScreen();
});

test('lists a new entry under its kind, with a contact added on the way', async () => {
  const app = await openTool('Digital Estate list');
  await fillNewEntry(app);
  await app.press('Add a trusted contact');
  await app.fill('Their name', 'Jo');
  await app.fill('Your name', 'Sam');
  await app.press('Save');
  await app.press('Jo', 'checkbox');

  await app.press('Save');

  expect(await app.findByRole('button', { name: 'Photobox' })).toHaveTextContent(/For Jo/);
  expect(app.getByRole('heading', { name: 'Photos and files' })).toBeOnTheScreen();
});

test('refuses a password in the notes', async () => {
  const app = await openTool('Digital Estate list');
  await fillNewEntry(app);
  await app.fill('Notes (optional)', 'Password: Hunter2');

  await app.press('Save');

  expect(await app.findByText(/looks like a password/)).toBeOnTheScreen();
});

test('shows a failed save and keeps the form', async () => {
  const app = await openTool('Digital Estate list');
  await fillNewEntry(app);
  app.phone.keyValueStore.isFull = true;

  await app.press('Save');

  expect(await app.findByText('That didn’t save')).toBeOnTheScreen();
  expect(app.getByLabelText('Company or service')).toHaveDisplayValue(' Photobox ');
});

test('edits an entry in place', async () => {
  const app = await openFilledList();
  await app.press('Mailbox');
  await app.fill('Company or service', 'Postbox');

  await app.press('Save');

  expect(await app.findByRole('button', { name: /^Postbox/ })).toBeOnTheScreen();
  expect(app.queryByText('Mailbox')).toBeNull();
});

test('removes an entry after confirmation', async () => {
  const app = await openFilledList();
  await app.press('Mailbox');

  await app.press('Remove this account');
  await app.press('Remove');

  await app.findByText('Acorn Bank');
  expect(app.queryByText('Mailbox')).toBeNull();
});

test('the PDF holds the entries that are switched on for the contact', async () => {
  const app = await openFilledList();
  await app.press('Alex');
  await app.press('Acorn Bank', 'switch');
  await app.press('Mailbox', 'switch');

  await app.press('Share their PDF');

  const [pdf] = app.phone.documents.sharedPdfs;
  expect(pdf?.html).toContain('Acorn Bank');
  expect(pdf?.html).not.toContain('Mailbox');
});

test('removing a contact keeps their entries', async () => {
  const app = await openFilledList();
  await app.press('Alex');

  await app.press('Remove this contact');
  await app.press('Remove');

  expect(await app.findByRole('button', { name: 'Mailbox' })).toHaveTextContent(
    /No contact chosen/,
  );
});

test('opens a provider’s website from its legacy guide', async () => {
  const app = await openTool('Digital Estate list');
  await app.press('Set up legacy contacts');

  await app.press('Open Google’s website', 'link');

  expect(app.phone.links.openedUrls).toEqual(['https://myaccount.google.com/']);
});

test('an account added from a contact’s screen is shared with them', async () => {
  const app = await openFilledList();
  await app.press('Alex');
  await fillNewEntry(app);

  await app.press('Save');

  expect(await app.findByRole('switch', { name: /^Photobox/ })).toBeChecked();
});
