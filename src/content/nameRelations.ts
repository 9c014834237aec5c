/**
 * Within a group, the translation of one name is a defensible answer for another, in at least one
 * language. Groups overlap and the relation is not transitive.
 */
const NEAR_SYNONYM_GROUPS: readonly (readonly number[])[] = [
  // Mercy and forgiveness
  [1, 2, 30, 47, 79, 83], // merciful, gentle, loving
  [30, 32, 83], // clement
  [14, 32, 34, 80, 82], // forgiving
  [32, 72, 99], // granting respite
  [47, 55], // loving ally

  // Sovereignty and power
  [3, 7, 77, 84], // ruling
  [8, 9, 15, 53, 54, 69, 70], // mighty
  [7, 9, 15], // dominating
  [3, 15, 84], // holding all authority
  [8, 9, 10, 15], // supreme
  [15, 25], // subduing
  [39, 69, 70], // having power over all things

  // Majesty
  [10, 33, 36, 37, 41, 48, 65, 78, 85], // great, high, glorious
  [4, 5, 10, 78], // above imperfection
  [33, 45], // immense
  [36, 75, 78], // above all things
  [42, 48, 65, 85], // noble
  [24, 42, 85], // honouring
  [48, 56, 65], // worthy of glory

  // Creation and resurrection
  [11, 12, 13, 58, 95], // creating
  [49, 59, 60], // reviving
  [49, 59, 87], // raising for the Judgement
  [9, 59], // restoring
  [20, 61], // taking souls

  // Providence
  [16, 42, 79, 85], // generous
  [16, 17, 21, 42, 45, 79, 89, 92], // giving
  [17, 39, 52, 63], // sustaining
  [18, 21], // opening
  [20, 90, 91], // withholding
  [93, 94, 98], // guiding
  [46, 98], // wise
  [77, 98], // directing

  // Knowledge
  [7, 19, 27, 31, 43, 50], // aware of all things
  [19, 26, 31, 50, 57], // missing nothing
  [19, 31, 45, 57], // encompassing in knowledge
  [30, 31, 76], // knowing what is hidden
  [7, 27, 39, 43, 50], // watching

  // Protection
  [5, 6], // giving peace
  [6, 7, 38, 52, 55], // giving security
  [7, 38, 52, 55, 77], // taking charge
  [7, 38, 39, 43], // guarding
  [7, 38, 63, 77], // maintaining
  [38, 90], // shielding
  [40, 52], // sufficing
  [44, 52, 68], // sought in need

  // Justice
  [18, 28], // deciding
  [28, 29, 81, 86], // just
  [40, 57], // counting
  [28, 40], // calling to account
  [35, 40], // rewarding
  [22, 25, 72], // demoting
  [23, 24, 71], // promoting
  [25, 81, 91], // afflicting

  // Oneness and permanence
  [66, 67, 68, 95], // without peer
  [63, 64, 68, 88], // self-sufficient
  [62, 74, 96, 97], // outlasting creation
  [62, 63, 68, 96], // eternal
  [51, 96], // unchanging
  [75, 93], // evident
];

function indexGroupsByNameId(): ReadonlyMap<number, ReadonlySet<number>> {
  const relatedIdsByNameId = new Map<number, ReadonlySet<number>>();
  for (const group of NEAR_SYNONYM_GROUPS) {
    for (const id of group) {
      relatedIdsByNameId.set(id, new Set([...(relatedIdsByNameId.get(id) ?? []), ...group]));
    }
  }
  return relatedIdsByNameId;
}

const RELATED_IDS_BY_NAME_ID = indexGroupsByNameId();

/** Symmetric, and false when firstId equals secondId. */
export function areNearSynonyms(firstId: number, secondId: number): boolean {
  return firstId !== secondId && (RELATED_IDS_BY_NAME_ID.get(firstId)?.has(secondId) ?? false);
}
