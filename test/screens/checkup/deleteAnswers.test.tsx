import { checkupCollections } from '../../../src/features/checkup/collections';
import { readResponses, saveKitCompletion } from '../../../src/features/checkup/storage';
import { OWN_PROFILE_ID } from '../../../src/features/profiles/localProfile';
import { createResponses, NOW } from '../../fixtures/checkup';
import { createCheckupPhone, MANAGED_PROFILE, storeResponses } from '../../support/checkup';
import { openDatabase, renderApp, type Phone } from '../../support/renderApp';

async function deleteOwnAnswers(phone: Phone) {
  const app = await renderApp(phone);
  await app.openTab('Check-up');
  await app.press('Delete these answers');
  await app.press('Delete');
  await app.findByRole('button', { name: 'Start check-up' });
  return openDatabase(phone);
}

test('deleting answers leaves only the identity kit ticks', async () => {
  const phone = await createCheckupPhone(createResponses());
  await saveKitCompletion(await openDatabase(phone), OWN_PROFILE_ID, 'experian', NOW);

  const database = await deleteOwnAnswers(phone);

  const records = checkupCollections.flatMap((collection) => database.getAll(collection));
  expect(records).toMatchObject([{ stepId: 'experian' }]);
});

test('deleting answers keeps those of another profile', async () => {
  const phone = await createCheckupPhone(createResponses());
  await storeResponses(phone, createResponses(), MANAGED_PROFILE.id);

  const database = await deleteOwnAnswers(phone);

  expect(readResponses(database, MANAGED_PROFILE.id)).toEqual(createResponses());
});
