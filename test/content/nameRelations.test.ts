import { areNearSynonyms } from '@/content/nameRelations';
import { NAME_IDS } from '@/content/names';

/** Close in Arabic, so they must stay related whatever the wording of the translations. */
const REQUIRED_GROUPS = [
  [1, 2, 83],
  [30, 79, 83, 47],
  [14, 34, 82, 80],
  [32, 99],
  [3, 84, 77],
  [4, 5],
  [11, 12, 58, 95],
  [11, 12, 13],
  [8, 53, 54, 69, 70],
  [9, 15, 7],
  [10, 33, 37, 41, 85],
  [48, 65, 41, 33, 85],
  [36, 78, 10],
  [16, 42, 79, 85],
  [42, 48, 65],
  [17, 39],
  [21, 89, 45],
  [19, 31],
  [7, 43, 50, 27, 39],
  [7, 38, 52, 55, 77],
  [5, 6],
  [28, 18],
  [29, 86, 28],
  [40, 57],
  [20, 90],
  [22, 25],
  [23, 24],
  [49, 59, 60],
  [66, 67],
  [88, 64, 68, 63],
  [96, 74, 97],
  [94, 98],
];

function listPairs(ids) {
  return ids.flatMap((firstId, index) =>
    ids.slice(index + 1).map((secondId) => [firstId, secondId]),
  );
}

describe('areNearSynonyms', () => {
  test('relates every pair within a required group', () => {
    const pairs = REQUIRED_GROUPS.flatMap(listPairs);

    expect(pairs.filter(([firstId, secondId]) => !areNearSynonyms(firstId, secondId))).toEqual([]);
  });

  test.each([
    ['L’Immense and Le Vaste', 33, 45],
    ['The Nourisher and The Sustainer of All', 39, 63],
    ['Le Très-Haut and Le Très Grand', 36, 37],
  ])('relates the overlapping translations %s', (_translations, firstId, secondId) => {
    expect(areNearSynonyms(firstId, secondId)).toBe(true);
  });

  test('is symmetric', () => {
    const asymmetricPairs = listPairs(NAME_IDS).filter(
      ([firstId, secondId]) =>
        areNearSynonyms(firstId, secondId) !== areNearSynonyms(secondId, firstId),
    );

    expect(asymmetricPairs).toEqual([]);
  });

  test('is not transitive', () => {
    expect([areNearSynonyms(4, 5), areNearSynonyms(5, 6), areNearSynonyms(4, 6)]).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('does not relate a name to itself', () => {
    expect(NAME_IDS.filter((id) => areNearSynonyms(id, id))).toEqual([]);
  });

  test('does not relate opposites', () => {
    expect(areNearSynonyms(73, 74)).toBe(false);
  });

  test('returns false for an unknown id', () => {
    expect(areNearSynonyms(0, 1)).toBe(false);
  });

  test('leaves every name at least 75 possible distractors', () => {
    const countDistractors = (id) =>
      NAME_IDS.filter((otherId) => otherId !== id && !areNearSynonyms(id, otherId)).length;

    expect(Math.min(...NAME_IDS.map(countDistractors))).toBeGreaterThanOrEqual(75);
  });
});
