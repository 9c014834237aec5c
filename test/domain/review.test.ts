import fc from 'fast-check';
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';

import { getDueDate, getRecallProbability, scheduleAnswer } from '@/domain/review';
import { buildProgress, buildReviewEntry } from '@test/builders';

const TODAY = '2027-03-10';
const TOMORROW = '2027-03-11';

const scheduleToday = (options) =>
  scheduleAnswer({
    entry: undefined,
    previousProgress: buildProgress(),
    isCorrect: true,
    isMastered: true,
    today: TODAY,
    ...options,
  });

test('any daily answers give the result of FSRS at 90 % retention, with Good and Again', () => {
  const scheduler = fsrs({ request_retention: 0.9, enable_short_term: false });
  const review = fc.record({ dayGap: fc.integer({ min: 1, max: 90 }), isCorrect: fc.boolean() });
  const toDate = (instant) => instant.toISOString().slice(0, 10);

  fc.assert(
    fc.property(fc.array(review, { minLength: 1 }), (reviews) => {
      const noon = new Date('2027-01-01T12:00:00Z');
      let card = createEmptyCard(noon);
      let entry;
      for (const { dayGap, isCorrect } of reviews) {
        noon.setUTCDate(noon.getUTCDate() + dayGap);
        card = scheduler.next(card, new Date(noon), isCorrect ? Rating.Good : Rating.Again).card;
        entry = scheduleToday({ entry, isCorrect, today: toDate(noon) });
      }
      expect(entry).toMatchObject({
        dueDate: toDate(card.due),
        memory: { stability: card.stability, difficulty: card.difficulty },
      });
    }),
  );
});

describe('the first answer of a day', () => {
  test.each([true, false])('(correct: %s) makes an unmastered name due tomorrow', (isCorrect) => {
    const entry = scheduleToday({ entry: buildReviewEntry(), isCorrect, isMastered: false });
    expect(entry.dueDate).toBe(TOMORROW);
  });

  test.each([
    ['firstTime', undefined],
    ['due', buildReviewEntry({ dueDate: TODAY })],
    ['early', buildReviewEntry({ dueDate: TOMORROW })],
  ])('records that the name was "%s"', (expectedKind, entry) => {
    expect(scheduleToday({ entry }).memory.lastReviewKind).toBe(expectedKind);
  });

  test('is a review, not a first time, for a name marked as learned', () => {
    const previousProgress = buildProgress({ state: 'mastered', manualMark: true });
    expect(scheduleToday({ previousProgress }).memory.lastReviewKind).toBe('due');
  });
});

describe.each([
  ['on the date of the last review', TODAY],
  ['dated before the last review', '2027-03-15'],
])('an answer %s', (_, lastReviewDate) => {
  const entry = buildReviewEntry({ dueDate: '2027-04-01', lastReviewDate });

  test('changes nothing when the name stays mastered', () => {
    expect(scheduleToday({ entry })).toEqual(entry);
  });

  test('keeps the memory state, and makes a missed name due tomorrow', () => {
    const nextEntry = scheduleToday({ entry, isCorrect: false, isMastered: false });
    expect(nextEntry).toEqual({ ...entry, dueDate: TOMORROW });
  });

  test('never leaves the name due today', () => {
    expect(scheduleToday({ entry: { ...entry, dueDate: TODAY } }).dueDate).toBe(TOMORROW);
  });
});

describe('a name without a schedule', () => {
  test.each([
    ['new', null, {}],
    ['only read or heard', null, { state: 'learning' }],
    ['marked as learned', TODAY, { state: 'mastered', manualMark: true }],
    ['answered, but whose schedule was lost', TODAY, { state: 'learning', correctStreak: 1 }],
  ])('that is %s has the due date %s', (_, expectedDate, overrides) => {
    expect(getDueDate(undefined, buildProgress(overrides), TODAY)).toBe(expectedDate);
  });
});

describe('the recall probability', () => {
  const entry = buildReviewEntry({ stability: 9, lastReviewDate: '2027-03-01' });

  test('is 90 % after as many days as the stability', () => {
    expect(getRecallProbability(entry, TODAY)).toBeCloseTo(0.9, 3);
  });

  test('is 1 before the last review', () => {
    expect(getRecallProbability(entry, '2027-02-20')).toBe(1);
  });

  test('is 0 for a name that was never answered', () => {
    expect(getRecallProbability({ ...entry, memory: null }, TODAY)).toBe(0);
  });
});
