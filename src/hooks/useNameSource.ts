import { useState } from 'react';

import { DEFAULT_SOURCE, getSourceIds, type NameSource } from '@/domain/nameSource';

import { useRecords } from './useAppStores';

export interface NameSourceSelection {
  source: NameSource;
  sourceIds: readonly number[];
  updateSource: (changes: Partial<NameSource>) => void;
}

export function useNameSource(): NameSourceSelection {
  const [source, setSource] = useState(DEFAULT_SOURCE);
  const progress = useRecords((records) => records.progress);
  return {
    source,
    sourceIds: getSourceIds(source, progress),
    updateSource: (changes) => setSource((previousSource) => ({ ...previousSource, ...changes })),
  };
}
