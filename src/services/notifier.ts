// The interface to local notifications.
import type { Reminder } from '../lock/plan/reminders';

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether it is granted. Android's settings list reminders under `channelName`. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Opens the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Replaces all scheduled reminders, and removes the delivered ones. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Includes the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener(listener: () => void): () => void;
}
