/**
 * Within a group, the translation of one name is a defensible answer for another, in at least one
 * language. Groups overlap and the relation is not transitive.
 */
const NEAR_SYNONYM_GROUPS: readonly (readonly number[])[] = [
  // Mercy and forgiveness
  [1, 2, 30, 47, 79, 83], // merciful, gentle, loving
  [1, 2, 30, 32, 83], // clement
  [1, 45], // all-embracing in mercy
  [14, 32, 34, 80, 82], // forgiving
  [32, 72, 99], // granting respite
  [47, 55], // loving ally

  // Sovereignty and power
  [3, 7, 77, 84], // ruling
  [8, 9, 15, 53, 54, 69, 70], // mighty
  [7, 9, 15], // dominating
  [3, 9, 15, 77, 84], // holding all authority
  [84, 97], // owning all things
  [8, 9, 10, 15], // supreme
  [8, 15, 75], // prevailing
  [15, 22, 25], // subduing
  [39, 69, 70], // having power over all things
  [64, 69, 70], // achieving whatever He wills
  [5, 53], // free of weakness

  // Majesty
  [10, 33, 36, 37, 41, 48, 65, 78, 85], // great, high, glorious
  [4, 5, 10, 78], // above imperfection
  [8, 33, 41], // mighty and majestic
  [33, 37, 45], // immense
  [36, 75, 78], // above all things
  [42, 48, 65, 85], // noble
  [24, 42, 85], // honouring
  [48, 56, 65], // worthy of glory
  [35, 56], // praised and thanked

  // Creation and resurrection
  [11, 12, 13, 58, 95], // creating
  [11, 12, 58, 60], // bringing into being
  [58, 73], // origin of all things
  [49, 59, 60], // reviving
  [49, 59, 87], // raising for the Judgement
  [9, 59], // restoring
  [20, 61], // taking souls

  // Providence
  [16, 42, 79, 85], // generous
  [16, 17, 21, 39, 42, 45, 79, 89, 92], // giving
  [16, 24], // bestowing
  [35, 42, 79], // rewarding generously
  [30, 79, 92], // bringing good
  [17, 20], // apportioning provision
  [26, 44], // hearing prayer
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
  [19, 30, 31, 76], // knowing what is hidden
  [19, 31, 46], // knowing and wise
  [19, 31, 40, 43, 50, 57], // taking account of all things
  [7, 27, 39, 43, 50], // watching

  // Protection
  [5, 6], // giving peace
  [6, 7, 38, 52, 55], // giving security
  [7, 38, 52, 55, 77], // taking charge
  [7, 38, 39, 43], // guarding
  [7, 38, 63, 77], // maintaining
  [6, 38, 55, 90], // shielding
  [39, 40, 52], // sufficing
  [40, 89], // meeting every need
  [44, 52, 68], // sought in need

  // Justice
  [18, 28], // deciding
  [28, 29, 81, 86], // just
  [28, 29, 46, 86], // putting each thing in its place
  [29, 51], // right
  [38, 40, 57], // counting and recording
  [28, 40, 81], // calling to account
  [40, 87], // summoning to the reckoning
  [35, 40], // rewarding
  [22, 25, 72], // demoting
  [23, 24, 71], // promoting
  [25, 81, 91], // afflicting

  // Oneness and permanence
  [66, 67, 68, 95], // without peer
  [8, 67], // unequalled
  [63, 64, 68, 88], // self-sufficient
  [45, 64, 88], // rich
  [62, 74, 96, 97], // outlasting creation
  [62, 63, 68, 96], // eternal
  [73, 96], // without beginning
  [51, 96], // unchanging
  [51, 54], // firm
  [75, 93], // evident
  [51, 75], // beyond doubt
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
