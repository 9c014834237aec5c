import { NAME_IDS } from '../content/names';
import { addDays } from './dates';
import { getProgress } from './mastery';
import type { LearningRecords, ReviewKind } from './records';
import { getDueDate, getRecallProbability } from './review';

const DAILY_REVIEW_LIMIT = 20;
const DAILY_FIRST_TIME_LIMIT = 3;
const PRACTICE_NAME_COUNT = 5;

/** What the "Séance du jour" button starts. When the status is "done", it is an optional extra. */
export interface DailyPlan {
  readonly status: 'firstDay' | 'due' | 'done' | 'nothingDue';
  readonly reviewIds: readonly number[];
  readonly firstTimeIds: readonly number[];
  /** The first day after today with a name to review; null when no name is scheduled. */
  readonly nextReviewDate: string | null;
}

type PlanRecords = Pick<LearningRecords, 'progress' | 'reviewSchedule'>;

interface ScheduledName {
  nameId: number;
  dueDate: string;
  recallProbability: number;
}

/** Splits the names into scheduled ones, most at risk first, and first-time ones, in list order. */
function partitionNames(
  { progress, reviewSchedule }: PlanRecords,
  today: string,
): { scheduledNames: ScheduledName[]; firstTimeIds: number[] } {
  const scheduledNames: ScheduledName[] = [];
  const firstTimeIds: number[] = [];
  for (const nameId of NAME_IDS) {
    const entry = reviewSchedule[nameId];
    const dueDate = getDueDate(entry, getProgress(progress, nameId), today);
    if (dueDate === null) {
      firstTimeIds.push(nameId);
    } else {
      const recallProbability = getRecallProbability(entry, today);
      scheduledNames.push({ nameId, dueDate, recallProbability });
    }
  }
  scheduledNames.sort((first, second) => first.recallProbability - second.recallProbability);
  return { scheduledNames, firstTimeIds };
}

function countAnsweredToday(records: PlanRecords, today: string): Record<ReviewKind, number> {
  const counts = { firstTime: 0, due: 0, early: 0 };
  // As for the streak, a date one day ahead (travel west) counts as today.
  const currentDates = [today, addDays(today, 1)];
  for (const { memory } of Object.values(records.reviewSchedule)) {
    if (memory && currentDates.includes(memory.lastReviewDate)) {
      counts[memory.lastReviewKind] += 1;
    }
  }
  return counts;
}

function getNextReviewDate(scheduledNames: ScheduledName[], today: string): string | null {
  const [earliestDate] = scheduledNames.map((name) => name.dueDate).sort();
  if (earliestDate === undefined) {
    return null;
  }
  return earliestDate > today ? earliestDate : addDays(today, 1);
}

function takeFirst(nameIds: number[], count: number): number[] {
  return nameIds.slice(0, Math.max(0, count));
}

export function createDailyPlan(records: PlanRecords, today: string): DailyPlan {
  const { scheduledNames, firstTimeIds } = partitionNames(records, today);
  const dueIds = scheduledNames.filter((name) => name.dueDate <= today).map((name) => name.nameId);
  const answerCounts = countAnsweredToday(records, today);
  const nextReviewDate = getNextReviewDate(scheduledNames, today);

  // Today's finished reviews count too, or the end of a full session would unlock new names.
  const hasBacklog = dueIds.length + answerCounts.due > DAILY_REVIEW_LIMIT;
  const session = {
    reviewIds: takeFirst(dueIds, DAILY_REVIEW_LIMIT - answerCounts.due),
    firstTimeIds: hasBacklog
      ? []
      : takeFirst(firstTimeIds, DAILY_FIRST_TIME_LIMIT - answerCounts.firstTime),
  };
  if (session.reviewIds.length + session.firstTimeIds.length > 0) {
    return { status: scheduledNames.length === 0 ? 'firstDay' : 'due', ...session, nextReviewDate };
  }

  const status =
    answerCounts.firstTime + answerCounts.due + answerCounts.early > 0 ? 'done' : 'nothingDue';
  if (firstTimeIds.length > 0 && dueIds.length <= DAILY_REVIEW_LIMIT) {
    const extraIds = takeFirst(firstTimeIds, DAILY_FIRST_TIME_LIMIT);
    return { status, reviewIds: [], firstTimeIds: extraIds, nextReviewDate };
  }
  const practiceIds = scheduledNames.slice(0, PRACTICE_NAME_COUNT).map((name) => name.nameId);
  return { status, reviewIds: practiceIds, firstTimeIds: [], nextReviewDate };
}
