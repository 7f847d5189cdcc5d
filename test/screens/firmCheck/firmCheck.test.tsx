import type { Schemas } from '../../../src/api/types';
import { checkCollection } from '../../../src/features/messageCheck/history/checkRecords';
import { createCheckResult, FIRM_AUTHORISED } from '../../fixtures/firmCheck';
import {
  createPhone,
  openDatabase,
  renderApp,
  storeSession,
  type RunningApp,
} from '../../support/renderApp';
import type { TestAccount } from '../../support/TestServer';

const ACCOUNT = { token: 'token', user: { id: 'user', email: 'sam@example.com' } } as TestAccount;

const SEARCH_RESULT: Schemas['FirmSearchResult'] = {
  candidates: [
    {
      source: 'fcaRegister',
      name: 'Acme Ltd',
      standing: 'current',
      status: 'Authorised',
      referenceNumber: '999001',
    },
  ],
  sources: [{ source: 'fcaRegister', status: 'found' }],
  isTruncated: false,
};

const WARNING: Schemas['FirmWarning'] = {
  name: 'Apex Coins',
  isClone: false,
  websites: ['apex-coins.example'],
  url: 'https://www.fca.org.uk/news/warnings/apex-coins',
};

function createProblem(status: number, code: Schemas['ProblemCode']): Schemas['Problem'] {
  return { status, code, title: code, retryAfterSeconds: 120 };
}

/** Opens the Firm panel. A path without an entry in `replies` fails as it does offline. */
async function openPanel(replies: Record<string, object>, { isSignedIn = true } = {}) {
  const phone = createPhone();
  const requestBodies: Record<string, string> = {};
  phone.fetch = async (request) => {
    const { pathname } = new URL(request.url);
    requestBodies[pathname] = await request.text();
    const reply = replies[pathname];
    if (reply === undefined) {
      throw new TypeError('Network request failed');
    }
    return Response.json(reply, { status: 'status' in reply ? Number(reply.status) : 200 });
  };
  if (isSignedIn) {
    await storeSession(phone, ACCOUNT);
  }
  const app = await renderApp(phone);
  await app.openTab('Check');
  await app.press('Firm', 'tab');
  return { app, requestBodies };
}

async function search(app: RunningApp, query = 'Acme'): Promise<void> {
  await app.fill('Firm name or number', query);
  await app.press('Find this firm');
}

async function checkAcme(reply: object, website = 'acme.example') {
  const replies: Record<string, object> = { '/firms/search': SEARCH_RESULT, '/firms/check': reply };
  const { app, requestBodies } = await openPanel(replies);
  await search(app);
  await app.press('Acme Ltd');
  await app.fill('Their website', website);
  await app.press('Check this firm');
  return { app, replies, requestBodies };
}

test('asks for a name before searching', async () => {
  const { app, requestBodies } = await openPanel({});

  await search(app, '  ');

  expect(await app.findByText(/^Enter the firm’s name/)).toBeOnTheScreen();
  expect(requestBodies).not.toHaveProperty('/firms/search');
});

test('asks a signed-out user to sign in and sends nothing', async () => {
  const { app, requestBodies } = await openPanel({}, { isSignedIn: false });

  await search(app);

  expect(await app.findByText('Sign in to check')).toBeOnTheScreen();
  expect(requestBodies).toEqual({});
});

test('repeats a search that failed offline', async () => {
  const replies: Record<string, object> = {};
  const { app } = await openPanel(replies);
  await search(app);
  await app.findByText('You’re offline');

  replies['/firms/search'] = SEARCH_RESULT;
  await app.press('Try again');

  expect(await app.findByText('Acme Ltd')).toBeOnTheScreen();
});

test('says how long a rate-limited user must wait', async () => {
  const { app } = await openPanel({ '/firms/search': createProblem(429, 'rateLimited') });

  await search(app);

  expect(await app.findByText(/wait 2 minutes/)).toBeOnTheScreen();
});

test('does not say that no firm was found when a register gave no answer', async () => {
  const sources = [{ source: 'fcaRegister', status: 'timeout' }];
  const { app } = await openPanel({
    '/firms/search': { ...SEARCH_RESULT, candidates: [], sources },
  });

  await search(app);

  expect(await app.findByText('This list may be incomplete')).toBeOnTheScreen();
  expect(app.queryByText('No firm found')).toBeNull();
});

test('checks the typed name without a number after "None of these"', async () => {
  const { app, requestBodies } = await openPanel({
    '/firms/search': SEARCH_RESULT,
    '/firms/check': createCheckResult(),
  });
  await search(app);

  await app.press('None of these');
  await app.press('Check this firm');

  await app.findByText('What we checked');
  expect(JSON.parse(requestBodies['/firms/check']!)).toEqual({
    name: 'Acme',
    website: '',
    email: '',
    phone: '',
  });
});

test('carries a website typed as the search into the contact form', async () => {
  const { app } = await openPanel({ '/firms/search': SEARCH_RESULT });
  await search(app, 'www.acme-uk.example');

  await app.press('None of these');

  expect(app.getByLabelText('Their website')).toHaveDisplayValue('www.acme-uk.example');
});

test('says under "Looks OK" that the firm’s permissions were not checked', async () => {
  const { app } = await checkAcme(createCheckResult({ verdict: 'ok' }));

  expect(await app.findByText('Check it’s allowed to offer this')).toBeOnTheScreen();
});

test('calls the FCA about the firm’s permissions', async () => {
  const { app } = await checkAcme(createCheckResult({ verdict: 'ok' }));

  await app.press('Ring the FCA');

  expect(app.phone.links.openedUrls).toEqual(['tel:08001116768']);
});

test('shows a refused website beside its field and keeps the text', async () => {
  const { app } = await checkAcme(createProblem(400, 'invalidWebsite'), 'acme');

  expect(await app.findByText(/^Enter one website address/)).toBeOnTheScreen();
  expect(app.getByLabelText('Their website')).toHaveDisplayValue('acme');
});

test('never shows an earlier verdict for a repeated check', async () => {
  const { app, replies } = await checkAcme(createCheckResult({ verdict: 'ok' }));
  await app.findByRole('heading', { name: 'Looks OK' });
  await app.press('Back');

  replies['/firms/check'] = createCheckResult({ verdict: 'risk' });
  await app.press('Check this firm');

  expect(await app.findByRole('heading', { name: 'Warning signs' })).toBeOnTheScreen();
});

test('offers no retry when it could not help', async () => {
  const { app } = await checkAcme(createCheckResult({ isRetryable: false }));

  await app.findByRole('heading', { name: 'Can’t tell' });

  expect(app.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('returns to the form to add a missing contact', async () => {
  const findings = [{ ...FIRM_AUTHORISED, code: 'contactNotGiven', severity: 'caution' } as const];
  const { app } = await checkAcme(createCheckResult({ findings }), '');

  await app.press('Add their contact details');

  expect(await app.findByRole('button', { name: 'Check this firm' })).toBeOnTheScreen();
});

test('lists the firm’s trading names', async () => {
  const { app } = await checkAcme(createCheckResult());

  expect(await app.findByText('Acme Direct, Acme Online')).toBeOnTheScreen();
});

test('calls the number on the register', async () => {
  const { app } = await checkAcme(createCheckResult({ verdict: 'ok' }));

  await app.press('Call 0113 496 0000');

  expect(app.phone.links.openedUrls).toEqual(['tel:01134960000']);
});

test('records the verdict with the given contact in the history', async () => {
  const { app } = await checkAcme(createCheckResult({ verdict: 'ok' }));
  await app.findByRole('heading', { name: 'Looks OK' });

  const records = (await openDatabase(app.phone)).getAll(checkCollection);

  expect(records).toMatchObject([
    { kind: 'firm', input: 'Acme Ltd · acme.example', verdict: 'ok' },
  ]);
});

test('shows a domain’s verdict, and that it could not be saved', async () => {
  const result = createCheckResult({ verdict: 'risk', name: undefined, registeredFirm: undefined });
  const { app } = await openPanel({ '/domains/check': result });
  await app.press('Check a website');
  await app.fill('Website address', 'apex-coins.example');
  app.phone.keyValueStore.isFull = true;

  await app.press('Check this website');

  expect(await app.findByText('That didn’t save')).toBeOnTheScreen();
  expect(app.getByRole('heading', { name: 'Warning signs' })).toBeOnTheScreen();
});

test('opens the FCA’s page for a warning, never the warned website', async () => {
  const { app } = await openPanel({ '/firm-warnings': { warnings: [WARNING] } });
  await app.press('Recent FCA warnings');

  await app.press('Apex Coins', 'link');

  expect(app.phone.links.openedUrls).toEqual([WARNING.url]);
});

test('keeps recent warnings readable offline', async () => {
  const replies: Record<string, object> = { '/firm-warnings': { warnings: [WARNING] } };
  const { app } = await openPanel(replies);
  await app.press('Recent FCA warnings');
  await app.findByText('Apex Coins');
  await app.press('Back');

  delete replies['/firm-warnings'];
  await app.press('Recent FCA warnings');

  expect(await app.findByText('You’re offline')).toBeOnTheScreen();
  expect(app.getByText('Apex Coins')).toBeOnTheScreen();
});

test('opens Scam help for someone who has already paid', async () => {
  const { app } = await checkAcme(createCheckResult({ verdict: 'risk' }));

  await app.press('I already paid');

  expect(await app.findByRole('tab', { name: 'Scam help', selected: true })).toBeOnTheScreen();
});
