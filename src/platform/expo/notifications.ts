import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifications, NotificationTap } from '../notifications';

/** Also the `defaultChannel` in app.config.js, where Android shows pushes. */
const CHANNEL_ID = 'alerts';

// On Android 13 and later, `granted` stays true while the app's notifications are switched off.
function toPermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toTap({ request }: ExpoNotifications.Notification): NotificationTap {
  const reminderId = request.content.data?.reminderId;
  return typeof reminderId === 'string' ? { kind: 'reminder', reminderId } : { kind: 'push' };
}

/** Android 13 and later ask for permission only once a channel exists. iOS has no channels. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Alerts and reminders',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

export function createExpoNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      const { status } = await ExpoNotifications.requestPermissionsAsync();
      return status === 'granted' ? 'granted' : 'denied';
    },

    async getPushToken() {
      await createChannel();
      const token = await ExpoNotifications.getDevicePushTokenAsync();
      return { platform: token.type === 'ios' ? 'ios' : 'android', value: String(token.data) };
    },

    async replaceReminders(reminders) {
      await createChannel();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const { id, firesAt, title, body } of reminders) {
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { reminderId: id } },
          trigger: {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: firesAt,
            channelId: CHANNEL_ID,
          },
        });
      }
    },

    subscribeToTaps(kind, listener) {
      function consumeResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const tap = response && toTap(response.notification);
        if (tap?.kind === kind) {
          // An uncleared response would be replayed to the next subscriber.
          ExpoNotifications.clearLastNotificationResponse();
          listener(tap);
        }
      }
      consumeResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(consumeResponse);
      return () => subscription.remove();
    },

    subscribeToPushes(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener((notification) => {
        if (toTap(notification).kind === 'push') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
