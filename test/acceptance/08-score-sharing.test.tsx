import { createResponses } from '../fixtures/checkup';
import { storeResponses } from '../support/checkup';
import {
  createNewPhone,
  createOrganiser,
  createUser,
  sendInvite,
  submitCode,
  waitForSharedScore,
} from '../support/household';
import { renderApps } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

/** Five self-reported areas, of which phone settings is strong, and no breach check. */
const ALEX_SCORE_LABEL = 'Score: 67 out of 100';

async function reopenHousehold(app) {
  await app.press('Back');
  await app.press('Household');
}

/** Sam invites Alex, who joins from a second phone and shares a score, all through the screens. */
async function shareAlexsScore() {
  const [sam, alex] = [await createOrganiser(getServer()), await createUser(getServer(), 'Alex')];
  const alexsPhone = await createNewPhone(getServer(), alex);
  await storeResponses(alexsPhone, createResponses({}, new Date().toISOString()));
  const [samsApp, alexsApp] = await renderApps([
    await createNewPhone(getServer(), sam),
    alexsPhone,
  ]);

  await samsApp.press('Household');
  await samsApp.press('Invite someone');
  const message = await sendInvite(samsApp);
  await samsApp.press('Back');

  await alexsApp.press('Household');
  await alexsApp.press('I have an invite code');
  await submitCode(alexsApp, message);
  await alexsApp.press('Yes, 18 or over', 'radio');
  await alexsApp.press('Join household');
  await alexsApp.press('Share my overall score', 'switch');
  await waitForSharedScore(alex);

  await reopenHousehold(samsApp);
  await samsApp.findByLabelText(ALEX_SCORE_LABEL);
  return { samsApp, alexsApp };
}

test('A no longer sees B’s score once B turns sharing off', async () => {
  const { samsApp, alexsApp } = await shareAlexsScore();

  await alexsApp.press('Share my overall score', 'switch');
  await alexsApp.findByRole('switch', { name: 'Share my overall score', checked: false });
  await reopenHousehold(samsApp);

  expect(await samsApp.findByText('Not sharing a score')).toBeOnTheScreen();
  expect(samsApp.queryByLabelText(ALEX_SCORE_LABEL)).toBeNull();
});

test('B’s area detail reaches neither the server nor A’s screen', async () => {
  const { samsApp, alexsApp } = await shareAlexsScore();

  await samsApp.press('Alex');

  await samsApp.findByText('Only Alex can see their emails, alerts and check-up answers.');
  expect(samsApp.queryByText(/Passwords|Two-step login|Phone settings/)).toBeNull();
  expect(JSON.stringify(alexsApp.phone.requests)).not.toMatch(/twoStep|password|level|answer/);
});
