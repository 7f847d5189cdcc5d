export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  platform: 'ios' | 'android';
  value: string;
}

export interface Reminder {
  id: string;
  firesAt: Date;
  title: string;
  body: string;
}

/** A push has no payload, so only a reminder says which one was tapped. */
export type NotificationTap = { kind: 'push' } | { kind: 'reminder'; reminderId: string };

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getPushToken(): Promise<PushToken>;
  /** Cancels every pending reminder and schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Calls `listener` once for each tap of `kind`, including the one that launched the app. */
  subscribeToTaps(
    kind: NotificationTap['kind'],
    listener: (tap: NotificationTap) => void,
  ): () => void;
  /** Calls `listener` when a push arrives while the app is open. */
  subscribeToPushes(listener: () => void): () => void;
}
