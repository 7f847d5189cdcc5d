import { act, fireEvent, renderHook, waitFor } from '@testing-library/react-native';
import { BackHandler, Dimensions, Keyboard, Platform, ScrollView, View } from 'react-native';
import { Logo } from '../../src/components/Logo';
import { useAndroidBack } from '../../src/components/useAndroidBack';
import { renderApp, type RunningApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

/** Lays every view out below a 300-point viewport, and returns the mock of `scrollTo`. */
function placeFieldsBelowViewport() {
  const viewport = { measureInWindow: (callback) => callback(0, 100, 390, 300) };
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue(viewport);
  jest.mocked(View.prototype.measureInWindow).mockImplementation((callback) => {
    callback(0, 500, 390, 80);
  });
  return jest.mocked(ScrollView.prototype.scrollTo).mockClear();
}

async function openProfileForm(): Promise<RunningApp> {
  const app = await renderApp();
  await app.press('Profiles');
  await app.press('Add a profile');
  return app;
}

test('submitting scrolls to an invalid field that cannot take focus', async () => {
  const app = await openProfileForm();
  await app.press('Someone I look after', 'radio');
  fireEvent.changeText(app.getByLabelText('Name'), 'Nan');
  const scrollTo = placeFieldsBelowViewport();

  await app.press('Save profile');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 200 }));
});

test('a focused field scrolls into view when the keyboard shrinks the viewport', async () => {
  const app = await openProfileForm();
  const field = app.getByLabelText('Name');
  const scrollTo = placeFieldsBelowViewport();
  fireEvent(field, 'focus');
  await waitFor(() => expect(scrollTo).toHaveBeenCalledTimes(1));

  fireEvent(field, 'layout', { nativeEvent: { layout: { height: 300 } } });

  await waitFor(() => expect(scrollTo).toHaveBeenCalledTimes(2));
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  const app = await renderApp();
  await app.press('Settings');

  await app.press('Appearance');

  await app.findByRole('radio', { name: 'Dark' });
  expect(app.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test('a toast dismisses the keyboard that would cover it', async () => {
  const app = await renderApp();
  await app.openTab('Tools');
  await app.press('Password generator');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await app.press('Copy');

  await waitFor(() => expect(dismiss).toHaveBeenCalled());
});

test('a back handler that renders again does not overtake a later one', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { rerender } = renderHook(useAndroidBack, { initialProps: () => undefined });

  rerender(() => undefined);

  expect(addEventListener).toHaveBeenCalledTimes(1);
});

test('large text takes the space of the logo in Home’s header', async () => {
  const app = await renderApp();

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

  expect(app.getByRole('heading', { name: 'Hearthwatch' })).toBeOnTheScreen();
  expect(app.UNSAFE_queryByType(Logo)).toBeNull();
});
