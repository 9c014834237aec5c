import { NAMES } from '@/content/names';
import { DEFAULT_SOURCE, getRangeError, getSourceIds } from '@/domain/nameSource';
import { buildIdRange, buildMasteredProgress, buildProgress } from '@test/builders';

const getIds = (source, progress = {}) => getSourceIds({ ...DEFAULT_SOURCE, ...source }, progress);

test('"all" has the 99 names, mastered or not', () => {
  expect(getIds({ kind: 'all' }, buildMasteredProgress([1]))).toEqual(buildIdRange(1, 99));
});

test('"not mastered" has the new and the learning names', () => {
  const progress = {
    ...buildMasteredProgress(buildIdRange(3, 99)),
    2: buildProgress({ nameId: 2, state: 'learning' }),
  };
  expect(getIds({ kind: 'notMastered' }, progress)).toEqual([1, 2]);
});

test('"not mastered" is empty at 99/99', () => {
  expect(getIds({ kind: 'notMastered' }, buildMasteredProgress(buildIdRange(1, 99)))).toEqual([]);
});

test('a theme has its own names only', () => {
  const expectedIds = NAMES.filter((name) => name.themeIds.includes('justice')).map(({ id }) => id);
  expect(getIds({ kind: 'theme', themeId: 'justice' })).toEqual(expectedIds);
});

test.each([
  ['1', '3', [1, 2, 3]],
  ['99', '99', [99]],
  ['9', '10', [9, 10]],
  [' 07', '8 ', [7, 8]],
  ['٩', '١٠', [9, 10]],
  ['۹', '۱۰', [9, 10]],
])('the range "%s" to "%s" has the names %j', (first, last, expectedIds) => {
  expect(getIds({ kind: 'range', range: { first, last } })).toEqual(expectedIds);
});

test.each([
  ['10', '9', 'reversed'],
  ['0', '5', 'outOfBounds'],
  ['1', '100', 'outOfBounds'],
  ['', '5', 'outOfBounds'],
  ['-1', '5', 'outOfBounds'],
  ['1.5', '5', 'outOfBounds'],
  ['1', '1e1', 'outOfBounds'],
])('the range "%s" to "%s" is %s and has no names', (first, last, expectedError) => {
  expect(getRangeError({ first, last })).toBe(expectedError);
  expect(getIds({ kind: 'range', range: { first, last } })).toEqual([]);
});
