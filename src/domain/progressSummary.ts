import { NAME_IDS } from '../content/names';
import { getMasteryState } from './mastery';
import type { ByNameId, LearningRecords, MasteryState, NameProgress } from './records';

export type MasteryCounts = Readonly<Record<MasteryState, number>>;

export function countMasteryStates(
  progress: ByNameId<NameProgress>,
  nameIds: readonly number[] = NAME_IDS,
): MasteryCounts {
  const counts = { mastered: 0, learning: 0, new: 0 };
  for (const nameId of nameIds) {
    counts[getMasteryState(progress, nameId)] += 1;
  }
  return counts;
}

export function getNameIdsInState(progress: ByNameId<NameProgress>, state: MasteryState): number[] {
  return NAME_IDS.filter((nameId) => getMasteryState(progress, nameId) === state);
}

export function getNewlyMasteredIds(
  previousProgress: ByNameId<NameProgress>,
  progress: ByNameId<NameProgress>,
): number[] {
  return getNameIdsInState(progress, 'mastered').filter(
    (nameId) => getMasteryState(previousProgress, nameId) !== 'mastered',
  );
}

/** Rounded down, so that 100 % always means all of `total`. */
export function getPercent(count: number, total: number): number {
  return Math.floor((count * 100) / total);
}

export function hasLearningHistory(records: LearningRecords): boolean {
  return (
    countMasteryStates(records.progress).new < NAME_IDS.length ||
    records.activity.length > 0 ||
    records.streak.best > 0 ||
    records.quizResults.length > 0 ||
    records.pairsBests.length > 0
  );
}
