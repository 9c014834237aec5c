import * as v from 'valibot';

import { NAME_COUNT } from '@/content/names';
import { LANGUAGES, THEME_IDS } from '@/content/types';
import {
  GAP_OPTIONS,
  MASTERY_STATES,
  PAIRS_LEVELS,
  QUIZ_DIRECTIONS,
  REMINDER_MODES,
  REVIEW_KINDS,
} from '@/domain/records';

function createIntegerSchema(
  minimum: number,
  maximum = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** `v.isoDate` checks only the pattern, which "2027-02-31" matches. */
function isCalendarDate(date: string): boolean {
  const time = Date.parse(date);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date);
}

const countSchema = createIntegerSchema(0);
const positiveCountSchema = createIntegerSchema(1);
const nameIdSchema = createIntegerSchema(1, NAME_COUNT);
const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate));
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);
const levelSchema = v.picklist(PAIRS_LEVELS);

export const nameProgressSchema = v.object({
  nameId: nameIdSchema,
  state: v.picklist(MASTERY_STATES),
  correctStreak: countSchema,
  lastSeenAt: v.nullable(timestampSchema),
  manualMark: v.boolean(),
});

export const activityDaySchema = v.object({ date: dateSchema, actions: positiveCountSchema });

export const streakSchema = v.object({
  current: countSchema,
  best: countSchema,
  lastActiveDate: v.nullable(dateSchema),
});

export const quizResultSchema = v.pipe(
  v.object({
    id: v.string(),
    date: timestampSchema,
    direction: v.picklist(QUIZ_DIRECTIONS),
    total: positiveCountSchema,
    correct: countSchema,
    missedIds: v.array(nameIdSchema),
  }),
  v.check((result) => result.correct <= result.total),
);

export const pairsBestSchema = v.object({
  level: levelSchema,
  bestMoves: positiveCountSchema,
  bestSeconds: countSchema,
});

export const lastResultsSchema = v.object({
  flashcards: v.nullable(
    v.object({ date: timestampSchema, total: positiveCountSchema, known: countSchema }),
  ),
  pairs: v.nullable(
    v.object({ level: levelSchema, moves: positiveCountSchema, seconds: countSchema }),
  ),
  themeId: v.nullable(v.picklist(THEME_IDS)),
});

export const reviewEntrySchema = v.object({
  nameId: nameIdSchema,
  dueDate: dateSchema,
  memory: v.nullable(
    v.object({
      // The bounds that ts-fsrs produces; it throws on a state below them.
      stability: v.pipe(v.number(), v.minValue(0.001), v.maxValue(36500)),
      difficulty: v.pipe(v.number(), v.minValue(1), v.maxValue(10)),
      lastReviewDate: dateSchema,
      lastReviewKind: v.picklist(REVIEW_KINDS),
    }),
  ),
});

export const reminderSchema = v.nullable(
  v.pipe(
    v.object({
      enabled: v.boolean(),
      hour: createIntegerSchema(0, 23),
      minute: createIntegerSchema(0, 59),
      mode: v.picklist(REMINDER_MODES),
      nameId: v.nullable(nameIdSchema),
      scheduledNotificationId: v.nullable(v.string()),
    }),
    v.check((reminder) => (reminder.mode === 'fixed') === (reminder.nameId !== null)),
  ),
);

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  gapSeconds: v.picklist(GAP_OPTIONS),
  lastIndex: createIntegerSchema(0, NAME_COUNT - 1),
});
