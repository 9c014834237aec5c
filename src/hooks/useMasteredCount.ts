import { countMasteryStates } from '@/domain/progressSummary';

import { useRecords } from './useAppStores';

/** Counts among `nameIds`, or among all the names. */
export function useMasteredCount(nameIds?: readonly number[]): number {
  return useRecords((records) => countMasteryStates(records.progress, nameIds).mastered);
}
