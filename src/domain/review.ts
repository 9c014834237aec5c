import { type Card, createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

import { addDays } from './dates';
import type { NameProgress, ReviewEntry, ReviewKind, ReviewMemory } from './records';

const scheduler = fsrs({ request_retention: 0.9, enable_short_term: false });

/** ts-fsrs counts UTC days; at noon UTC, its day is the local date in every time zone. */
function toUtcNoon(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

function toFsrsCard({ stability, difficulty, lastReviewDate }: ReviewMemory): Card {
  const lastReview = toUtcNoon(lastReviewDate);
  return {
    ...createEmptyCard(lastReview),
    state: State.Review,
    stability,
    difficulty,
    last_review: lastReview,
  };
}

/** Null for a first-time name. A known name without a schedule is due for a check today. */
export function getDueDate(
  entry: ReviewEntry | undefined,
  progress: NameProgress,
  today: string,
): string | null {
  if (entry) {
    return entry.dueDate;
  }
  return progress.state === 'mastered' || progress.correctStreak > 0 ? today : null;
}

/** The due date, or today for a name that is overdue. */
export function getNextReviewDay(
  entry: ReviewEntry | undefined,
  progress: NameProgress,
  today: string,
): string | null {
  const dueDate = getDueDate(entry, progress, today);
  return dueDate !== null && dueDate < today ? today : dueDate;
}

/** The estimated probability of recalling the name today; 0 when it was never answered. */
export function getRecallProbability(entry: ReviewEntry | undefined, today: string): number {
  if (!entry?.memory) {
    return 0;
  }
  if (today <= entry.memory.lastReviewDate) {
    return 1;
  }
  return scheduler.get_retrievability(toFsrsCard(entry.memory), toUtcNoon(today), false);
}

function getReviewKind(dueDate: string | null, today: string): ReviewKind {
  if (dueDate === null) {
    return 'firstTime';
  }
  return dueDate <= today ? 'due' : 'early';
}

interface ScheduleAnswerOptions {
  entry: ReviewEntry | undefined;
  previousProgress: NameProgress;
  isCorrect: boolean;
  /** Whether the name is mastered after the answer. */
  isMastered: boolean;
  today: string;
}

export function scheduleAnswer({
  entry,
  previousProgress,
  isCorrect,
  isMastered,
  today,
}: ScheduleAnswerOptions): ReviewEntry {
  const tomorrow = addDays(today, 1);

  // Only the first answer of a day changes the memory state; ts-fsrs throws on an earlier date.
  if (entry?.memory && today <= entry.memory.lastReviewDate) {
    return isMastered && entry.dueDate > today ? entry : { ...entry, dueDate: tomorrow };
  }

  const reviewTime = toUtcNoon(today);
  const previousCard = entry?.memory ? toFsrsCard(entry.memory) : createEmptyCard(reviewTime);
  const { card } = scheduler.next(previousCard, reviewTime, isCorrect ? Rating.Good : Rating.Again);
  return {
    nameId: previousProgress.nameId,
    dueDate: isMastered ? addDays(today, card.scheduled_days) : tomorrow,
    memory: {
      stability: card.stability,
      difficulty: card.difficulty,
      lastReviewDate: today,
      lastReviewKind: getReviewKind(getDueDate(entry, previousProgress, today), today),
    },
  };
}

export function scheduleForToday(
  entry: ReviewEntry | undefined,
  nameId: number,
  today: string,
): ReviewEntry {
  return { nameId, dueDate: today, memory: entry?.memory ?? null };
}
