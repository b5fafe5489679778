import type { Permission } from './system';

export interface NotificationPayload {
  title: string;
  body: string;
  /** Whether the notification has the Taken, Skipped and Snooze buttons. */
  hasDoseActions: boolean;
  /** Returned unchanged in the response. */
  data: Record<string, unknown>;
}

export interface PendingNotification {
  id: string;
  fireAt: Date;
  payload: NotificationPayload;
}

/** `open` is a tap on the notification itself. */
export type NotificationAction = 'open' | 'taken' | 'skipped' | 'snooze';

export interface NotificationResponse {
  id: string;
  action: NotificationAction;
  data: Record<string, unknown>;
}

export interface NotificationScheduler extends Permission {
  /** Replaces any pending notification with the same `id`. A past `fireAt` is ignored. */
  schedule(id: string, fireAt: Date, payload: NotificationPayload): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Removes delivered notifications from the notification center. */
  dismissAll(): Promise<void>;
  /**
   * Calls `listener` for each response, including the one that launched the app. The notification
   * is dismissed once `listener` resolves. Returns the function that unsubscribes.
   */
  subscribe(listener: (response: NotificationResponse) => Promise<void>): () => void;
}
