import { act } from '@testing-library/react-native';
import { FAMILY_SCAM, GENUINE_TEXT, PARCEL_SCAM, UNCLEAR_TEXT } from '../../fixtures/messageCheck';
import { createPhone, renderApp, storeSession } from '../../support/renderApp';
import type { TestAccount } from '../../support/TestServer';
import { checkText, FIELD_LABEL, openCheckTab } from './checkSteps';

const ACCOUNT = { token: 'token', user: { id: 'user', email: 'sam@example.com' } } as TestAccount;

describe('the result', () => {
  test('names the verdict, the kind of scam and the reasons', async () => {
    const app = await checkText(PARCEL_SCAM);

    expect(await app.findByRole('heading', { name: 'Likely scam' })).toBeOnTheScreen();
    expect(app.getByText('Delivery scam')).toBeOnTheScreen();
    expect(app.getByText('The link imitates Royal Mail')).toBeOnTheScreen();
    expect(app.getByText('Their real website is royalmail.com')).toBeOnTheScreen();
  });

  test('highlights the words behind a reason', async () => {
    const app = await checkText(PARCEL_SCAM);

    expect(await app.findByText('within 24 hours')).toHaveStyle({ fontWeight: '600' });
  });

  test('says that the sender is unknown when the message looks OK', async () => {
    const app = await checkText(GENUINE_TEXT);

    expect(await app.findByRole('heading', { name: 'Looks OK' })).toBeOnTheScreen();
    expect(app.getByText(/but we can’t see who sent it/)).toBeOnTheScreen();
  });

  test('is undecided for a shortened link, and offers no website check', async () => {
    const app = await checkText(UNCLEAR_TEXT);

    expect(await app.findByRole('heading', { name: 'Can’t tell' })).toBeOnTheScreen();
    expect(app.queryByText('Check this website')).toBeNull();
  });

  test('has no text outside a Text element, which React Native cannot draw', async () => {
    const app = await checkText(PARCEL_SCAM);
    await app.findByText('Check this website');

    const viewChildren = app.root
      .findAll((node) => String(node.type) === 'View')
      .flatMap((view) => view.children);

    expect(viewChildren.filter((child) => typeof child === 'string')).toEqual([]);
  });

  test('makes no request and opens no link', async () => {
    const phone = createPhone();
    const fetch = jest.spyOn(phone, 'fetch');

    const app = await checkText(PARCEL_SCAM, phone);
    await app.user.press(await app.findByText(/^https:\/\/uk\.royalmail-parcel/));

    expect(fetch).not.toHaveBeenCalled();
    expect(phone.links.openedUrls).toEqual([]);
  });

  test('sends only the registrable domain for the website check', async () => {
    const phone = createPhone();
    await storeSession(phone, ACCOUNT);
    const app = await checkText(PARCEL_SCAM, phone);
    const fetch = jest.spyOn(phone, 'fetch');

    await app.press('Check this website');

    await app.findByText('You’re offline');
    const bodies = await Promise.all(fetch.mock.calls.map(([request]) => request.json()));
    expect(bodies).toEqual([{ domain: 'royalmail-parcel.example' }]);
  });

  test('copies the address for reporting emails', async () => {
    const app = await checkText(PARCEL_SCAM);

    await app.press('Forward an email');

    expect(app.phone.clipboard.text).toBe('report@phishing.gov.uk');
  });

  test('leads to Scam help', async () => {
    const app = await checkText(PARCEL_SCAM);

    await app.press('I already tapped or paid');

    expect(await app.findByRole('tab', { name: 'Scam help', selected: true })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('pastes from the clipboard', async () => {
    const app = await openCheckTab();
    app.phone.clipboard.text = FAMILY_SCAM;

    await app.press('Paste');

    expect(await app.findByDisplayValue(FAMILY_SCAM)).toBeOnTheScreen();
  });

  test('explains an empty clipboard', async () => {
    const app = await openCheckTab();

    await app.press('Paste');

    expect(await app.findByText(/There’s no text to paste/)).toBeOnTheScreen();
  });

  test('refuses blank text', async () => {
    const app = await checkText(' \n ');

    expect(await app.findByText('Paste or type the message or link first.')).toBeOnTheScreen();
  });

  test('refuses text over the limit', async () => {
    const app = await checkText('a'.repeat(100_001));

    expect(await app.findByText(/more than 100,000 characters/)).toBeOnTheScreen();
  });

  test('keeps typed text while another segment is shown', async () => {
    const app = await openCheckTab();
    await app.fill(FIELD_LABEL, FAMILY_SCAM);

    await app.press('Firm', 'tab');
    await app.press('Message or link', 'tab');

    expect(app.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(FAMILY_SCAM);
  });

  test('restores the checked text for editing', async () => {
    const app = await checkText(FAMILY_SCAM);

    await app.press('Edit the text');

    expect(app.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(FAMILY_SCAM);
  });

  test('is empty for the next check', async () => {
    const app = await checkText(FAMILY_SCAM);

    await app.press('Check another');

    expect(app.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  });
});

describe('text from another app', () => {
  test('is checked when a share launches the app for the first time', async () => {
    const phone = createPhone();
    phone.sharedText.text = FAMILY_SCAM;

    const app = await renderApp(phone, { showsWelcome: true });

    expect(await app.findByText('“Hi Mum” scam')).toBeOnTheScreen();
  });

  test('is checked when a share brings the app to the foreground', async () => {
    const app = await renderApp();
    app.phone.sharedText.text = FAMILY_SCAM;

    await app.reopen();

    expect(await app.findByText('“Hi Mum” scam')).toBeOnTheScreen();
  });

  test('is checked when it arrives in a deep link', async () => {
    const phone = createPhone();
    phone.links.initialUrl = `hearthwatch://check?text=${encodeURIComponent(PARCEL_SCAM)}`;

    const app = await renderApp(phone);

    expect(await app.findByText('Delivery scam')).toBeOnTheScreen();
  });

  test('opens the form when a deep link has no text', async () => {
    const app = await renderApp();

    await act(async () => app.phone.links.emitUrl('hearthwatch://check'));

    expect(await app.findByLabelText(FIELD_LABEL)).toBeOnTheScreen();
  });

  test('is refused when it is over the limit', async () => {
    const phone = createPhone();
    phone.sharedText.text = 'a'.repeat(100_001);

    const app = await renderApp(phone);

    expect(await app.findByText(/more than 100,000 characters/)).toBeOnTheScreen();
  });

  test('does not replace typed text', async () => {
    const app = await openCheckTab();
    await app.fill(FIELD_LABEL, GENUINE_TEXT);
    app.phone.sharedText.text = FAMILY_SCAM;

    await app.reopen();
    await app.press('Back');

    expect(await app.findByDisplayValue(GENUINE_TEXT)).toBeOnTheScreen();
  });
});
