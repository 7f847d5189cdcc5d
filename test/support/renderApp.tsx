import { act, render, userEvent, waitFor, within } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { App } from '../../App';
import {
  createStandInServices,
  type StandInServices,
} from '../../dev/standIns/createStandInServices';
import { collections } from '../../src/app/collections';
import { updatePreferences } from '../../src/features/preferences/preferences';
import { ACCOUNT_ID, accountCollection } from '../../src/features/session/account';
import { LocalDatabase } from '../../src/storage/LocalDatabase';
import type { TestAccount } from './TestServer';

export type Phone = StandInServices;

/** Returns a fresh install. Without `server`, every request fails as it does offline. */
export function createPhone(server?: { apiUrl: string }): Phone {
  const os = Platform.OS === 'android' ? 'android' : 'ios';
  const phone = createStandInServices(server?.apiUrl ?? 'http://api.invalid', os);
  if (server === undefined) {
    phone.fetch = () => Promise.reject(new TypeError('Network request failed'));
  }
  return phone;
}

/** Reads the phone's storage as the app does: to seed it before launch, or to inspect it. */
export function openDatabase(phone: Phone): Promise<LocalDatabase> {
  return LocalDatabase.open(phone.keyValueStore, phone.clock, collections);
}

/** Stores the session of `account` on `phone`, as signing in does. */
export async function storeSession(phone: Phone, { token, user }: TestAccount): Promise<void> {
  const database = await openDatabase(phone);
  const account = { userId: user.id, email: user.email, isSignedOut: false };
  await database.put(accountCollection, { id: ACCOUNT_ID, ...account });
  await phone.secureStore.setItem('sessionToken', token);
}

/** Launches the whole app on `phone`. It opens on Home, unless `showsWelcome` is set. */
export async function renderApp(phone: Phone = createPhone(), { showsWelcome = false } = {}) {
  if (!showsWelcome) {
    await updatePreferences(await openDatabase(phone), { hasPassedWelcome: true });
  }
  const view = render(<App services={phone} />);
  return { ...view, ...(await createDriver(view, phone)) };
}

/** Launches the app on Home on each phone. Testing Library sends events to one tree, so they share it. */
export async function renderApps(phones: Phone[]) {
  for (const phone of phones) {
    await updatePreferences(await openDatabase(phone), { hasPassedWelcome: true });
  }
  const root = render(
    <>
      {phones.map((phone, index) => (
        <View key={index} testID={`phone-${index}`}>
          <App services={phone} />
        </View>
      ))}
    </>,
  );
  const apps = [];
  for (const [index, phone] of phones.entries()) {
    const view = within(root.getByTestId(`phone-${index}`));
    apps.push({ ...view, ...(await createDriver(view, phone)) });
  }
  return apps;
}

async function createDriver(view: ReturnType<typeof within>, phone: Phone) {
  await waitFor(() => expect(view.queryByTestId('launch-screen')).toBeNull());
  const user = userEvent.setup();

  /** Waits for an enabled control and presses it. A string `name` may be the start of its name. */
  async function press(name: string | RegExp, role = 'button'): Promise<void> {
    const element = await waitFor(() => {
      const [exactMatch] = view.queryAllByRole(role, { name, disabled: false });
      return exactMatch ?? view.getByRole(role, { name: toPrefix(name), disabled: false });
    });
    await user.press(element);
  }

  /** Replaces the text of the field called `label`. */
  async function fill(label: string | RegExp, text: string): Promise<void> {
    await user.paste(await view.findByLabelText(label), text);
  }

  return {
    phone,
    user,
    press,
    fill,
    openTab: (name: string) => press(name, 'tab'),

    /** Sets the date (`YYYY-MM-DD`) or time (`HH:mm`) field called `label`. */
    async pickDate(label: string, value: string): Promise<void> {
      await press(`${label},`);
      await fill('Stand-in picker', value);
      await press('Done');
    },

    /** Sends the app to the background and brings it back. */
    async reopen(): Promise<void> {
      await act(async () => phone.appState.setStatus('background'));
      await act(async () => phone.appState.setStatus('active'));
    },
  };
}

export type RunningApp = Awaited<ReturnType<typeof renderApp>>;

function toPrefix(name: string | RegExp): RegExp {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`)
    : name;
}
