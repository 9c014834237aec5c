import type { ComponentType } from 'react';

import type { AudioPlayer } from './audioPlayer';
import type { ReminderScheduler } from './reminderScheduler';
import type { KeyValueStorage } from './storage';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** The picker is open while it is mounted, and ends with one call of either callback. */
export interface TimePickerProps {
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
}

/** The device capabilities that an entry point hands to `App`. */
export interface AppServices {
  storage: KeyValueStorage;
  reminderScheduler: ReminderScheduler;
  audioPlayer: AudioPlayer;
  TimePicker: ComponentType<TimePickerProps>;
}
