import { getName, getTranslation, NAME_IDS } from '../content/names';
import type { Language } from '../content/types';
import type { ByNameId, NameProgress, Reminder } from './records';

export type ReminderChanges = Partial<Pick<Reminder, 'hour' | 'minute' | 'mode' | 'nameId'>>;

export const DEFAULT_REMINDER: Reminder = {
  enabled: false,
  hour: 8,
  minute: 0,
  mode: 'nextToLearn',
  nameId: null,
  scheduledNotificationId: null,
};

/** Keeps `mode` and `nameId` consistent: the mode is "fixed" exactly when there is a `nameId`. */
export function applyReminderChanges(reminder: Reminder, changes: ReminderChanges): Reminder {
  const editedReminder = { ...reminder, ...changes };
  const nameId = changes.mode === 'nextToLearn' ? null : editedReminder.nameId;
  return { ...editedReminder, nameId, mode: nameId === null ? 'nextToLearn' : 'fixed' };
}

/**
 * The fixed name, or the lowest id that is not mastered. Null in "nextToLearn" mode when every name
 * is mastered: the caller then uses `getRandomNameId`.
 */
export function getReminderNameId(
  reminder: Reminder,
  progress: ByNameId<NameProgress>,
): number | null {
  if (reminder.mode === 'fixed') return reminder.nameId;
  return NAME_IDS.find((nameId) => progress[nameId]?.state !== 'mastered') ?? null;
}

/** `getRandomNumber` returns a value in [0, 1). */
export function getRandomNameId(getRandomNumber: () => number): number {
  return 1 + Math.floor(getRandomNumber() * NAME_IDS.length);
}

export function getReminderBody(nameId: number, language: Language): string {
  const name = getName(nameId);
  return `${name.phonetic} · ${getTranslation(name, language)}`;
}
