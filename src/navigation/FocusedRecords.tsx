import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';

import { RecordCopyContext, useAppStores } from '@/hooks/useAppStores';
import { createRecordStore } from '@/stores/recordStore';

/**
 * Gives a tab a copy of the records that follows the store only while the tab is focused. Tabs stay
 * mounted behind a drill, and would otherwise all re-render at every answer.
 */
export function FocusedRecords({ children }: { children: ReactNode }): ReactElement {
  const { recordStore } = useAppStores();
  const isFocused = useIsFocused();
  const [recordCopy] = useState(() => createRecordStore(recordStore.getState()));

  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    recordCopy.setState(recordStore.getState());
    return recordStore.subscribe((records) => recordCopy.setState(records));
  }, [isFocused, recordCopy, recordStore]);

  return <RecordCopyContext value={recordCopy}>{children}</RecordCopyContext>;
}
