import * as ExpoNotifications from 'expo-notifications';
import { createExpoNotifications } from '../../../src/platform/expo/notifications';

jest.mock('expo-notifications', () => {
  let lastResponse = null;
  return {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    launchFromTap: (content) => (lastResponse = { notification: { request: { content } } }),
  };
});

const notifications = createExpoNotifications();

function collectTaps(kind) {
  const taps = [];
  notifications.subscribeToTaps(kind, (tap) => taps.push(tap));
  return taps;
}

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  // Android 13 reports this before the first prompt.
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s for %j', async (expected, response) => {
  jest.mocked(ExpoNotifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('the tap that launched the app is delivered once', () => {
  ExpoNotifications.launchFromTap({ data: null });

  expect([collectTaps('push'), collectTaps('push')]).toEqual([[{ kind: 'push' }], []]);
});

test('a tap on a scheduled reminder skips the push subscriber and names the reminder', async () => {
  await notifications.replaceReminders([{ id: 'r1', firesAt: new Date(), title: '', body: '' }]);
  const [{ content }] = jest.mocked(ExpoNotifications.scheduleNotificationAsync).mock.lastCall;

  ExpoNotifications.launchFromTap(content);

  expect([collectTaps('push'), collectTaps('reminder')]).toEqual([
    [],
    [{ kind: 'reminder', reminderId: 'r1' }],
  ]);
});
