import { useState } from 'react';

import { getNewlyMasteredIds } from '@/domain/progressSummary';

import { useAppStores } from './useAppStores';

/** Returns the function that lists the names mastered since the component mounted. */
export function useGetNewlyMasteredIds(): () => number[] {
  const { recordStore } = useAppStores();
  const [initialProgress] = useState(() => recordStore.getState().progress);
  return () => getNewlyMasteredIds(initialProgress, recordStore.getState().progress);
}
