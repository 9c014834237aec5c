import { type RefObject, useDeferredValue, useMemo, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { SCREENFUL_ROW_COUNT } from '@/constants/layout';
import type { NameListItem } from '@/domain/nameList';
import { searchNames } from '@/domain/search';

/** At its top, a list has at most this many rows mounted. */
const MOUNTED_ROW_COUNT = 4 * SCREENFUL_ROW_COUNT;

interface NameSearch {
  query: string;
  /** Also scrolls the list back to the best match. */
  changeQuery: (query: string) => void;
  items: readonly NameListItem[];
  listRef: RefObject<FlatList<NameListItem> | null>;
}

/** After a change, adds only the rows in view; those below follow once the change is painted. */
function useVisibleItemsFirst(items: readonly NameListItem[]): readonly NameListItem[] {
  const paintedItems = useDeferredValue(items);
  if (paintedItems === items) {
    return items;
  }
  const mountedKeys = new Set(paintedItems.slice(0, MOUNTED_ROW_COUNT).map((item) => item.key));
  return items.filter((item, index) => index < SCREENFUL_ROW_COUNT || mountedKeys.has(item.key));
}

/** `createItems` lays out the matching names, and must change only with the list at its top. */
export function useNameSearch(
  createItems: (nameIds: readonly number[]) => NameListItem[],
): NameSearch {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlatList<NameListItem>>(null);
  const items = useMemo(
    () => createItems(searchNames(query).map((name) => name.id)),
    [createItems, query],
  );

  function changeQuery(nextQuery: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(nextQuery);
  }

  return { query, changeQuery, items: useVisibleItemsFirst(items), listRef };
}
