import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { answerQuestion, createCheckupPhone } from '../../support/checkup';
import { renderApp } from '../../support/renderApp';

/** Returns a function that presses Android's back button, which calls the latest listener first. */
function installBackButton(): () => Promise<void> {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => void [...listeners].reverse().some((listener) => listener(event)));
}

async function startCheckup() {
  const app = await renderApp(await createCheckupPhone());
  await app.press('Start check-up');
  await app.findByLabelText('Question 1 of 17');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('the back button returns to the previous question', async () => {
  const pressBack = installBackButton();
  const app = await startCheckup();
  await answerQuestion(app, 'Yes');
  await app.findByLabelText('Question 2 of 17');

  await pressBack();

  expect(app.getByLabelText('Question 1 of 17')).toBeOnTheScreen();
});

test('the back button leaves the flow from its first question', async () => {
  const pressBack = installBackButton();
  const app = await startCheckup();

  await pressBack();

  expect(app.queryByLabelText('Question 1 of 17')).toBeNull();
});
