import type {
  NotificationPermission,
  Notifications,
  NotificationTap,
  PushToken,
  Reminder,
} from '../../src/platform/notifications';
import { createRecordId } from '../../src/storage/recordId';
import { createEmitter } from './emitter';

export class StandInNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers when the app asks for permission. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  pushToken: PushToken = { platform: 'ios', value: `stand-in-${createRecordId()}` };
  reminders: Reminder[] = [];

  private pendingTap: NotificationTap | null = null;
  private readonly taps = createEmitter();
  private readonly pushes = createEmitter();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getPushToken() {
    return this.pushToken;
  }

  async replaceReminders(reminders: Reminder[]) {
    this.reminders = reminders;
  }

  subscribeToTaps(kind: NotificationTap['kind'], listener: (tap: NotificationTap) => void) {
    const consumeTap = () => {
      const tap = this.pendingTap;
      if (tap?.kind === kind) {
        this.pendingTap = null;
        listener(tap);
      }
    };
    consumeTap();
    return this.taps.subscribe(consumeTap);
  }

  subscribeToPushes(listener: () => void) {
    return this.pushes.subscribe(listener);
  }

  /** Taps a notification. Before the app has started, this is a cold start. */
  emitTap(tap: NotificationTap): void {
    this.pendingTap = tap;
    this.taps.emit();
  }

  emitPush(): void {
    this.pushes.emit();
  }
}
