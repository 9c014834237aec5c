import { areNearSynonyms } from '../content/nameRelations';
import { drawItems, type GetRandomNumber } from './random';

interface AddDistinctNamesOptions {
  selectedIds: readonly number[];
  candidateIds: readonly number[];
  targetCount: number;
  getRandomNumber: GetRandomNumber;
}

/**
 * Extends `selectedIds` with random candidates, up to `targetCount`. It skips a candidate that is
 * already selected or is a near-synonym of a selected name, so the result can be shorter.
 */
export function addDistinctNames({
  selectedIds,
  candidateIds,
  targetCount,
  getRandomNumber,
}: AddDistinctNamesOptions): number[] {
  const nameIds = [...selectedIds];
  for (const candidateId of drawItems(candidateIds, getRandomNumber)) {
    if (nameIds.length >= targetCount) {
      break;
    }
    if (nameIds.every((id) => id !== candidateId && !areNearSynonyms(id, candidateId))) {
      nameIds.push(candidateId);
    }
  }
  return nameIds;
}
