import dayjs from 'dayjs';

import { NAME_IDS } from '@/content/names';
import { createDailyPlan } from '@/domain/dailyPlan';
import { toLocalDate } from '@/domain/dates';
import { INITIAL_RECORDS, PAIRS_LEVELS, type Records } from '@/domain/records';
import { createLearningActions } from '@/stores/learningActions';
import { getStorageKey, RECORD_NAMES, serializeRecord } from '@/stores/recordFormat';
import { createRecordStore } from '@/stores/recordStore';

interface LearnerProfile {
  dayCount: number;
  /** Days without activity, counted back from today. */
  skippedDays: readonly number[];
  /** Every answer at a multiple of this interval is wrong. */
  errorInterval: number;
}

const PROFILES = {
  fresh: { dayCount: 0, skippedDays: [], errorInterval: Infinity },
  threeWeeks: { dayCount: 21, skippedDays: [7, 15], errorInterval: 7 },
  allMastered: { dayCount: 130, skippedDays: [40], errorInterval: Infinity },
  tenYears: { dayCount: 3653, skippedDays: [], errorInterval: 23 },
} satisfies Record<string, LearnerProfile>;

export type SampleName = keyof typeof PROFILES;

export const SAMPLE_NAMES = Object.keys(PROFILES) as SampleName[];

export function isSampleName(value: string | null): value is SampleName {
  return SAMPLE_NAMES.some((sampleName) => sampleName === value);
}

/** Plays a learner's days, up to yesterday, through the app's own actions. */
function createSampleRecords(sampleName: SampleName, today: Date): Records {
  const { dayCount, skippedDays, errorInterval }: LearnerProfile = PROFILES[sampleName];
  const recordStore = createRecordStore(INITIAL_RECORDS);
  let now = today;
  let answerCount = 0;
  const actions = createLearningActions(recordStore, () => now);

  /** Returns the missed names. */
  function answerNames(nameIds: readonly number[]): number[] {
    const missedIds: number[] = [];
    for (const nameId of nameIds) {
      answerCount += 1;
      const isCorrect = answerCount % errorInterval !== 0;
      actions.recordAnswer(nameId, isCorrect);
      if (!isCorrect) missedIds.push(nameId);
    }
    return missedIds;
  }

  function playDailySession(): void {
    const { reviewIds, firstTimeIds } = createDailyPlan(recordStore.getState(), toLocalDate(now));
    const nameIds = [...reviewIds, ...firstTimeIds];
    const missedIds = answerNames(nameIds);
    actions.finishFlashcards({ knownCount: nameIds.length - missedIds.length, missedIds });
  }

  function playQuiz(daysAgo: number): void {
    const { reviewSchedule } = recordStore.getState();
    const knownIds = NAME_IDS.filter((nameId) => reviewSchedule[nameId]);
    const startIndex = daysAgo % Math.max(1, knownIds.length - 10);
    const nameIds = knownIds.slice(startIndex, startIndex + 10);
    const missedIds = answerNames(nameIds);
    actions.finishQuiz({ direction: 'arToMeaning', total: nameIds.length, missedIds });
  }

  function playPairs(daysAgo: number): void {
    const level = PAIRS_LEVELS[Math.floor(daysAgo / 12) % PAIRS_LEVELS.length] ?? PAIRS_LEVELS[0];
    actions.finishPairs({
      level,
      moves: level + 2 + (daysAgo % 5),
      seconds: level * 6 + (daysAgo % 9),
    });
  }

  for (let daysAgo = dayCount; daysAgo >= 1; daysAgo -= 1) {
    if (skippedDays.includes(daysAgo)) continue;
    now = dayjs(today).subtract(daysAgo, 'day').hour(19).toDate();
    playDailySession();
    if (daysAgo % 2 === 1) playQuiz(daysAgo);
    if (daysAgo % 4 === 2) playPairs(daysAgo);
    actions.recordThemeVisit('mercy');
  }
  return recordStore.getState();
}

/** The storage keys and texts of a sample. */
export function createSampleEntries(sampleName: SampleName, today: Date): [string, string][] {
  const records = createSampleRecords(sampleName, today);
  return RECORD_NAMES.map((name) => [getStorageKey(name), serializeRecord(name, records[name])]);
}
