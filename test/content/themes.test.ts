import { NAMES } from '@/content/names';
import { getTheme, THEMES } from '@/content/themes';
import { THEME_IDS } from '@/content/types';

describe('THEMES', () => {
  test('lists the nine themes in display order', () => {
    expect(THEMES.map((theme) => theme.titleFr)).toEqual([
      'Miséricorde',
      'Puissance',
      'Savoir',
      'Création',
      'Justice',
      'Providence',
      'Unicité',
      'Protection',
      'Majesté',
    ]);
  });

  test('numbers the themes from 1', () => {
    expect(THEMES.map((theme) => theme.order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  test('gives every name one or two distinct themes', () => {
    const invalidNames = NAMES.filter(
      ({ themeIds }) =>
        ![1, 2].includes(themeIds.length) || new Set(themeIds).size !== themeIds.length,
    );

    expect(invalidNames.map((name) => name.id)).toEqual([]);
  });
});

describe.each(THEMES)('theme $id', (theme) => {
  test('has at least five names', () => {
    expect(theme.nameIds.length).toBeGreaterThanOrEqual(5);
  });

  test('lists exactly the names that refer to it, in id order', () => {
    const expectedIds = NAMES.filter((name) => name.themeIds.includes(theme.id)).map(
      (name) => name.id,
    );

    expect(theme.nameIds).toEqual(expectedIds);
  });

  test('has a description of one or two sentences', () => {
    expect(theme.descriptionFr).toMatch(/^([^.]+\.){1,2}$/);
  });
});

describe('getTheme', () => {
  test('returns the theme with the given id', () => {
    expect(THEME_IDS.map((id) => getTheme(id))).toEqual(THEMES);
  });

  test('throws a RangeError for an unknown id', () => {
    expect(() => getTheme('unknown')).toThrow(RangeError);
  });
});
