import fc from 'fast-check';

import { INITIAL_RECORDS } from '@/domain/records';

const TIMESTAMP = '2027-03-01T09:00:00.000Z';
const UINT32_COUNT = 2 ** 32;

/** Returns a `getRandomNumber` whose sequence depends only on `seed`. */
export function createSeededRandom(seed = 1) {
  const integers = fc.noBias(fc.infiniteStream(fc.nat(UINT32_COUNT - 1)));
  const [stream] = fc.sample(integers, { seed, numRuns: 1 });
  return () => stream.next().value / UINT32_COUNT;
}

/** The ids from `firstId` to `lastId`, inclusive. */
export function buildIdRange(firstId, lastId) {
  return Array.from({ length: lastId - firstId + 1 }, (_, index) => firstId + index);
}

export function indexByNameId(entries) {
  return Object.fromEntries(entries.map((entry) => [entry.nameId, entry]));
}

/** The progress of one name, new by default. */
export function buildProgress(overrides = {}) {
  return {
    nameId: 1,
    state: 'new',
    correctStreak: 0,
    lastSeenAt: null,
    manualMark: false,
    ...overrides,
  };
}

/** A `progress` record in which each of `nameIds` was mastered by three correct answers. */
export function buildMasteredProgress(nameIds) {
  return indexByNameId(
    nameIds.map((nameId) =>
      buildProgress({ nameId, state: 'mastered', correctStreak: 3, lastSeenAt: TIMESTAMP }),
    ),
  );
}

export function buildStreak(overrides = {}) {
  return { current: 2, best: 5, lastActiveDate: '2027-03-01', ...overrides };
}

export function buildQuizResult(overrides = {}) {
  return {
    id: TIMESTAMP,
    date: TIMESTAMP,
    direction: 'arToMeaning',
    total: 10,
    correct: 8,
    missedIds: [4, 7],
    ...overrides,
  };
}

export function buildPairsBest(overrides = {}) {
  return { level: 4, bestMoves: 6, bestSeconds: 30, ...overrides };
}

/** `memoryOverrides` holds the fields of `memory`. */
export function buildReviewEntry({ nameId = 1, dueDate = '2027-03-10', ...memoryOverrides } = {}) {
  return {
    nameId,
    dueDate,
    memory: {
      stability: 9,
      difficulty: 5,
      lastReviewDate: '2027-03-01',
      lastReviewKind: 'due',
      ...memoryOverrides,
    },
  };
}

export function buildRecords(overrides = {}) {
  return { ...INITIAL_RECORDS, ...overrides };
}
