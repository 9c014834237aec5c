import { getName, NAME_IDS } from '@/content/names';
import { THEMES } from '@/content/themes';
import { createNameItems, createThemeItems } from '@/domain/nameList';

const getHeaders = (items) => items.filter((item) => item.kind === 'theme');

test('name items keep their order and mark the first and the last', () => {
  expect(createNameItems([9, 2, 5])).toMatchObject([
    { nameId: 9, isFirst: true, isLast: false },
    { nameId: 2, isFirst: false, isLast: false },
    { nameId: 5, isFirst: false, isLast: true },
  ]);
});

test('a name keeps its key when the list is filtered', () => {
  expect(createNameItems([5])[0].key).toBe(createNameItems([9, 2, 5])[2].key);
});

test('each theme is a header with its count, followed by its names', () => {
  expect(createThemeItems(NAME_IDS)).toMatchObject(
    THEMES.flatMap(({ id, nameIds }) => [
      { kind: 'theme', themeId: id, nameCount: nameIds.length },
      ...nameIds.map((nameId) => ({ kind: 'name', nameId })),
    ]),
  );
});

test('a filtered list has only the themes of its names, and counts only those names', () => {
  const headers = getHeaders(createThemeItems([1]));
  expect(headers.map(({ themeId, nameCount }) => [themeId, nameCount]).sort()).toEqual(
    getName(1)
      .themeIds.map((themeId) => [themeId, 1])
      .sort(),
  );
});

test('keys are unique although a name can be in several themes', () => {
  const items = createThemeItems(NAME_IDS);
  expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
});
