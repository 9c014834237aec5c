import { getName, getTranslation, NAME_IDS } from '../content/names';
import type { Language } from '../content/types';
import { getMasteryState } from './mastery';
import type { GetRandomNumber } from './random';
import type { ByNameId, NameProgress, Reminder } from './records';

export type ReminderChanges = Partial<Pick<Reminder, 'hour' | 'minute' | 'nameId'>>;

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
  return { ...editedReminder, mode: editedReminder.nameId === null ? 'nextToLearn' : 'fixed' };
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
  return NAME_IDS.find((nameId) => getMasteryState(progress, nameId) !== 'mastered') ?? null;
}

export function getRandomNameId(getRandomNumber: GetRandomNumber): number {
  return 1 + Math.floor(getRandomNumber() * NAME_IDS.length);
}

export function getReminderBody(nameId: number, language: Language): string {
  const name = getName(nameId);
  return `${name.phonetic} · ${getTranslation(name, language)}`;
}
