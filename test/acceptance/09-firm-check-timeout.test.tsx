import { createPhone, renderApp, type RunningApp } from '../support/renderApp';
import { completeSignIn, renderSignedInApp, setUpServer } from '../support/setUpServer';

const SOURCE_TITLES = {
  fcaRegister: 'FCA register',
  warningList: 'FCA warning list',
  companiesHouse: 'Companies House',
  domainRegistry: 'Website registration',
};

const getServer = setUpServer();
let accountCount = 0;

function setTimingOut(provider: string, enabled: boolean) {
  return getServer().console.post('/timeouts', { provider, enabled });
}

afterEach(() => Promise.all(Object.keys(SOURCE_TITLES).map((name) => setTimingOut(name, false))));

async function searchForNorthgate(): Promise<RunningApp> {
  const account = await getServer().signIn(`user${++accountCount}@example.com`);
  const app = await renderSignedInApp(getServer(), account);
  await app.openTab('Check');
  await app.press('Firm', 'tab');
  await app.fill('Firm name or number', 'Northgate Capital');
  await app.press('Find this firm');
  await app.findByRole('button', { name: 'None of these' });
  return app;
}

async function checkFirm(app: RunningApp, candidateName: string, website: string): Promise<void> {
  await app.press(candidateName);
  await app.fill('Their website', website);
  await app.press('Check this firm');
}

function findVerdict(app: RunningApp, name: string) {
  return app.findByRole('heading', { name });
}

test('says "Can’t tell" when the register times out from the search onwards', async () => {
  await setTimingOut('fcaRegister', true);
  const app = await searchForNorthgate();
  expect(app.getByText('No answer from: FCA register.')).toBeOnTheScreen();

  await checkFirm(app, 'NORTHGATE CAPITAL LIMITED', 'northgate.example');

  expect(await findVerdict(app, 'Can’t tell')).toBeOnTheScreen();
  expect(app.getByText('Active since March 2014')).toBeOnTheScreen();
});

test.each(Object.entries(SOURCE_TITLES))(
  'says "Can’t tell" about a genuine firm until %s answers',
  async (provider, title) => {
    const app = await searchForNorthgate();
    await setTimingOut(provider, true);

    await checkFirm(app, 'Northgate Capital Ltd', 'northgate.example');

    expect(await findVerdict(app, 'Can’t tell')).toBeOnTheScreen();
    expect(app.getByRole('link', { name: new RegExp(`^${title}`) })).toHaveTextContent(
      /Didn’t answer in time/,
    );

    await setTimingOut(provider, false);
    await app.press('Try again');

    expect(await findVerdict(app, 'Looks OK')).toBeOnTheScreen();
  },
);

test('says "Don’t pay" under "Can’t tell" when another source finds a new website', async () => {
  const app = await searchForNorthgate();
  await setTimingOut('fcaRegister', true);

  await checkFirm(app, 'Northgate Capital Ltd', 'northgate-capital.example');

  expect(await findVerdict(app, 'Can’t tell')).toBeOnTheScreen();
  expect(app.getByRole('alert')).toHaveTextContent(/Don’t pay.*only 12 days old/);
});

test('flags a clone that the user picks', async () => {
  const app = await searchForNorthgate();

  await app.press('Northgate Capital (Clone');

  expect(await findVerdict(app, 'Warning signs')).toBeOnTheScreen();
});

test.each(['northgate-bonds.example', 'northgate-capital.example'])(
  'flags the genuine firm’s name with the clone’s website %s',
  async (website) => {
    const app = await searchForNorthgate();

    await checkFirm(app, 'Northgate Capital Ltd', website);

    expect(await findVerdict(app, 'Warning signs')).toBeOnTheScreen();
  },
);

test('checks a message’s website once the user has signed in, without opening it', async () => {
  const email = 'link@example.com';
  const app = await renderApp(createPhone(getServer()));
  await app.openTab('Check');
  await app.fill(
    'Text, email or link',
    'Your bond offer: https://www.northgate-bonds.example/offer',
  );
  await app.press('Check it');
  await app.press('Check this website');

  await app.press('Sign in');
  await completeSignIn(app, getServer(), email);

  expect(await findVerdict(app, 'Warning signs')).toBeOnTheScreen();
  expect(app.phone.links.openedUrls).toEqual([]);
});
