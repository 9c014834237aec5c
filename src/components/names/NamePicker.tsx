import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { createNameItems } from '@/domain/nameList';
import { useNameSearch } from '@/hooks/useNameSearch';

import { NameList } from './NameList';
import { NoSearchResult } from './NoSearchResult';

interface NamePickerProps {
  title: string;
  checkedNameId: number | null;
  /** Must be stable. The picker closes itself afterwards. */
  onPick: (nameId: number) => void;
  /** Shown above the names while the search field is empty. */
  header?: ReactElement;
}

/** A searchable screen for choosing one name. */
export function NamePicker({
  title,
  checkedNameId,
  onPick,
  header,
}: NamePickerProps): ReactElement {
  const navigation = useNavigation();
  const { query, changeQuery, items, listRef } = useNameSearch(createNameItems);
  const pickName = useCallback(
    (nameId: number) => {
      onPick(nameId);
      navigation.goBack();
    },
    [navigation, onPick],
  );

  return (
    <Screen>
      <ScreenHeader title={title} />
      <View style={styles.search}>
        <SearchField query={query} onChange={changeQuery} />
      </View>
      <NameList
        ref={listRef}
        items={items}
        onPressName={pickName}
        checkedNameId={checkedNameId}
        header={query === '' ? header : undefined}
        emptyState={<NoSearchResult onClear={() => changeQuery('')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingBottom: SPACING.xs },
});
