/** Constant, so that the notification can be cancelled even when the stored record is lost. */
export const REMINDER_NOTIFICATION_ID = 'daily-reminder';

export type ReminderPermission = 'granted' | 'denied';

export interface ReminderSchedule {
  readonly hour: number;
  readonly minute: number;
  readonly nameId: number;
  readonly body: string;
  /** Whether the device's time zone differs from the one in which `schedule` was called. */
  readonly hasTimeZoneChanged: boolean;
}

/** The device's local notifications, reduced to one daily reminder. Any promise may reject. */
export interface ReminderScheduler {
  /** Shows the system dialog when the system still allows it. */
  requestPermission(): Promise<ReminderPermission>;
  /** Never shows a dialog. A permission that was never requested is "denied". */
  getPermission(): Promise<ReminderPermission>;
  /** Schedules a notification that repeats daily. Resolves to `REMINDER_NOTIFICATION_ID`. */
  schedule(
    hour: number,
    minute: number,
    nameId: number,
    title: string,
    body: string,
  ): Promise<string>;
  /** Does nothing when `id` is not scheduled. */
  cancel(id: string): Promise<void>;
  getSchedule(): Promise<ReminderSchedule | null>;
  /**
   * Calls `listener` once per tap, with the notification's unvalidated `nameId`. A tap that preceded
   * the subscription, such as the one that launched the app, is delivered during this call.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (nameId: unknown) => void): () => void;
}
