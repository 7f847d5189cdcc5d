import { act } from '@testing-library/react-native';
import { OWN_PROFILE_ID, profileCollection } from '../../../src/features/profiles/localProfile';
import {
  createAccountWithEmail,
  createCheckedAccount,
  createProfile,
  getOverview,
} from '../../support/breachSetup';
import {
  createPhone,
  openDatabase,
  renderApp,
  storeSession,
  type Phone,
  type RunningApp,
} from '../../support/renderApp';
import { completeSignIn, renderSignedInApp, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

async function storeProfile(phone: Phone, id: string, displayName: string): Promise<void> {
  const createdAt = phone.clock.getNow().toISOString();
  const database = await openDatabase(phone);
  await database.put(profileCollection, { id, displayName, isAdult: true, createdAt });
}

async function openProfile(app: RunningApp, label: string): Promise<void> {
  await app.press('Profiles');
  await app.press(label);
}

async function submitEmail(app: RunningApp, address: string): Promise<void> {
  await app.press('Add an email');
  await app.fill('Email address', address);
  await app.press('This address is mine', 'checkbox');
  await app.press('Add email');
}

describe('without an account', () => {
  test('a managed child profile records when permission was given', async () => {
    const phone = createPhone();
    phone.clock.setNow(new Date(2027, 0, 4, 12));
    const app = await renderApp(phone);
    await app.press('Profiles');
    await app.press('Add a profile');

    await app.press('Someone I look after', 'radio');
    await app.fill('Name', 'Kit');
    await app.press('Under 18', 'radio');
    await app.press('I’m their parent or guardian', 'checkbox');
    await app.press('Save profile');

    expect(await app.findByText('Permission recorded on 4 January 2027')).toBeOnTheScreen();
    expect(app.getByText('Child · kept on your phone')).toBeOnTheScreen();
  });

  test('a failed save is shown, and keeps the typed name', async () => {
    const app = await renderApp();
    await app.press('Profiles');
    await app.press('Add a profile');
    await app.fill('Name', 'Sam');

    app.phone.keyValueStore.isFull = true;
    await app.press('Save profile');

    expect(await app.findByText('That didn’t save')).toBeOnTheScreen();
    expect(app.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  test('deleting a profile deletes an address that was typed for it and not saved', async () => {
    const phone = createPhone();
    await storeProfile(phone, OWN_PROFILE_ID, 'Sam');
    const app = await renderApp(phone);
    await openProfile(app, 'Sam (you)');
    await app.press('Add an email');
    await app.fill('Email address', 'unsaved@example.com');
    await app.press('Back');

    await app.press('Delete profile');
    await app.press('Delete');

    await app.findByText('Profile deleted');
    expect([...phone.keyValueStore.values.values()].join()).not.toContain('unsaved@example.com');
  });

  test('deleting a profile removes it from the list', async () => {
    const phone = createPhone();
    await storeProfile(phone, OWN_PROFILE_ID, 'Sam');
    const app = await renderApp(phone);
    await openProfile(app, 'Sam (you)');

    await app.press('Delete profile');
    await app.press('Delete');

    expect(await app.findByText('Who are you looking after?')).toBeOnTheScreen();
  });

  test('adding an email asks for sign-in and then resumes', async () => {
    const phone = createPhone(getServer());
    await storeProfile(phone, OWN_PROFILE_ID, 'Sam');
    const app = await renderApp(phone);
    await openProfile(app, 'Sam (you)');
    await submitEmail(app, 'added@example.com');

    await app.findByRole('button', { name: 'Email me a code' });
    await completeSignIn(app, getServer(), 'resume@example.com');

    expect(await app.findByText('added@example.com')).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  test('an address that differs only in case and spaces is a duplicate', async () => {
    const account = await createAccountWithEmail(getServer(), 'twice@example.com');
    const app = await renderSignedInApp(getServer(), account);
    await openProfile(app, 'Sam (you)');

    await submitEmail(app, ' Twice@Example.com ');

    expect(await app.findByText('You’ve already added this address')).toBeOnTheScreen();
  });

  test('an email can be added for the person chosen in the form', async () => {
    const account = await createAccountWithEmail(getServer(), 'chooser@example.com');
    await createProfile(account, 'Nan', [], { managed: true });
    const app = await renderSignedInApp(getServer(), account);
    await openProfile(app, 'Sam (you)');
    await app.press('Add an email');

    await app.press('Whose email is it?');
    await app.press('Nan', 'radio');
    await app.fill('Email address', 'nan@example.com');
    await app.press('This address is mine', 'checkbox');
    await app.press('Add email');

    await app.findByText('Email added');
    const { profiles } = await getOverview(account);
    expect(profiles[1].emails).toMatchObject([{ address: 'nan@example.com' }]);
  });

  test('renaming a registered profile reaches the server', async () => {
    const account = await createAccountWithEmail(getServer(), 'rename@example.com');
    const app = await renderSignedInApp(getServer(), account);
    await openProfile(app, 'Sam (you)');

    await app.press('Edit profile');
    await app.fill('Name', 'Samantha');
    await app.press('Save profile');

    expect(await app.findByRole('heading', { name: 'Samantha' })).toBeOnTheScreen();
    expect((await getOverview(account)).profiles).toMatchObject([{ displayName: 'Samantha' }]);
  });

  test('a registered profile is kept when its deletion fails offline', async () => {
    const account = await createAccountWithEmail(getServer(), 'kept@example.com');
    const app = await renderSignedInApp(getServer(), account);
    await openProfile(app, 'Sam (you)');
    act(() => app.phone.network.setConnected(false));

    await app.press('Delete profile');
    await app.press('Delete');
    await app.press('OK');

    expect(await app.findByText('kept@example.com')).toBeOnTheScreen();
  });

  test('an address that is removed and added again has no second free check', async () => {
    const account = await createCheckedAccount(getServer(), 'again@example.com');
    const app = await renderSignedInApp(getServer(), account);
    await openProfile(app, 'Sam (you)');
    await app.press('Remove again@example.com');
    await app.press('Remove');
    await app.findByText('Email removed');

    await submitEmail(app, 'again@example.com');

    expect(await app.findByText('No saved results')).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Check for breaches' })).toBeDisabled();
  });

  test('an own profile that another phone has just registered is adopted', async () => {
    const account = await getServer().signIn('adopt@example.com');
    const phone = createPhone(getServer());
    await storeSession(phone, account);
    await storeProfile(phone, OWN_PROFILE_ID, 'Sam');
    const app = await renderApp(phone);
    await app.findByText('Watch is off');
    await openProfile(app, 'Sam (you)');
    const { profileId } = await createProfile(account, 'Sam', []);

    await submitEmail(app, 'adopt@example.com');

    await app.findByText('Email added');
    expect((await getOverview(account)).profiles).toMatchObject([
      { id: profileId, emails: [{ address: 'adopt@example.com' }] },
    ]);
  });

  test('a profile kept from another account registers under a new id', async () => {
    const previousAccount = await getServer().signIn('previous@example.com');
    const { profileId } = await createProfile(previousAccount, 'Nan', [], { managed: true });
    const phone = createPhone(getServer());
    await storeSession(phone, await getServer().signIn('next@example.com'));
    await storeProfile(phone, profileId, 'Nan');
    const app = await renderApp(phone);
    await openProfile(app, 'Nan');

    await submitEmail(app, 'nan@example.com');

    expect(await app.findByText('nan@example.com')).toBeOnTheScreen();
  });
});
