import { type RefObject, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import type { NameListItem } from '@/domain/nameList';
import { searchNames } from '@/domain/search';

interface NameSearch {
  query: string;
  /** Also scrolls the list back to the best match. */
  changeQuery: (query: string) => void;
  nameIds: readonly number[];
  listRef: RefObject<FlatList<NameListItem> | null>;
}

export function useNameSearch(): NameSearch {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlatList<NameListItem>>(null);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return { query, changeQuery, nameIds: searchNames(query).map((name) => name.id), listRef };
}
