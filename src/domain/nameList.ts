import { THEMES } from '../content/themes';
import type { ThemeId } from '../content/types';

/** The key of an item is the same in every list that holds it, so that its row is reused. */
export type NameListItem =
  | { kind: 'theme'; key: string; themeId: ThemeId; nameCount: number }
  | { kind: 'name'; key: string; nameId: number; isFirst: boolean; isLast: boolean };

export function createNameItems(nameIds: readonly number[], keyPrefix = 'name'): NameListItem[] {
  return nameIds.map((nameId, index) => ({
    kind: 'name',
    key: `${keyPrefix}-${nameId}`,
    nameId,
    isFirst: index === 0,
    isLast: index === nameIds.length - 1,
  }));
}

/** One section per theme that has any of `nameIds`, which keep their order. */
export function createThemeItems(nameIds: readonly number[]): NameListItem[] {
  return THEMES.flatMap((theme): NameListItem[] => {
    const sectionIds = nameIds.filter((nameId) => theme.nameIds.includes(nameId));
    if (sectionIds.length === 0) {
      return [];
    }
    return [
      { kind: 'theme', key: theme.id, themeId: theme.id, nameCount: sectionIds.length },
      ...createNameItems(sectionIds, theme.id),
    ];
  });
}
