import type { ReactElement, Ref } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupedRow } from '@/components/ui/RowGroup';
import { CONTENT_COLUMN, SCREENFUL_ROW_COUNT, SPACING } from '@/constants/layout';
import type { NameListItem } from '@/domain/nameList';

import { NameRow } from './NameRow';
import { ThemeSectionHeader } from './ThemeSectionHeader';

const ROWS_PER_BATCH = 4;
/** Two screens of rows on each side: more would slow every keystroke, which removes them. */
const WINDOW_SCREEN_COUNT = 5;

interface NameListProps {
  items: readonly NameListItem[];
  /** Must be stable, or every row re-renders with the list. */
  onPressName: (nameId: number) => void;
  /** Turns the rows into the options of a picker; null checks none. */
  checkedNameId?: number | null;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Defaults to clearing the bottom safe area. */
  bottomPadding?: number;
  ref?: Ref<FlatList<NameListItem>>;
}

export function NameList({
  items,
  onPressName,
  checkedNameId,
  header,
  emptyState,
  bottomPadding,
  ref,
}: NameListProps): ReactElement {
  const insets = useSafeAreaInsets();

  function renderItem({ item, index }: ListRenderItemInfo<NameListItem>): ReactElement {
    if (item.kind === 'theme') {
      return (
        <ThemeSectionHeader
          themeId={item.themeId}
          nameCount={item.nameCount}
          isFirst={index === 0}
        />
      );
    }
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        <NameRow
          nameId={item.nameId}
          onPress={onPressName}
          isChecked={checkedNameId === undefined ? undefined : checkedNameId === item.nameId}
        />
      </GroupedRow>
    );
  }

  return (
    <FlatList
      ref={ref}
      testID="name-list"
      data={items}
      initialNumToRender={SCREENFUL_ROW_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SCREEN_COUNT}
      renderItem={renderItem}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomPadding ?? insets.bottom + SPACING.lg },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingTop: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
