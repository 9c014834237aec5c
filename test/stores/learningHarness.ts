import { createLearningActions } from '@/stores/learningActions';
import { createRecordStore } from '@/stores/recordStore';
import { buildRecords } from '@test/builders';

/** Learning actions over a fake clock that starts at 09:00 local time on 2027-03-10. */
export function createLearner(recordStore = createRecordStore(buildRecords())) {
  const now = new Date(2027, 2, 10, 9);
  return {
    actions: createLearningActions(recordStore, () => new Date(now)),
    getRecords: recordStore.getState,
    getNow: () => new Date(now),
    advanceDays: (dayCount) => now.setDate(now.getDate() + dayCount),
  };
}
