import { createDailyPlan } from '@/domain/dailyPlan';
import {
  buildIdRange,
  buildMasteredProgress,
  buildProgress,
  buildReviewEntry,
  indexByNameId,
} from '@test/builders';

const TODAY = '2027-03-10';
const TOMORROW = '2027-03-11';
const DUE = { dueDate: TODAY };
const NOT_DUE = { dueDate: '2027-03-20' };
const REVIEWED_TODAY = { ...NOT_DUE, lastReviewDate: TODAY, lastReviewKind: 'due' };
const MET_TODAY = { dueDate: TOMORROW, lastReviewDate: TODAY, lastReviewKind: 'firstTime' };

const buildEntries = (firstId, lastId, overrides) =>
  buildIdRange(firstId, lastId).map((nameId) => buildReviewEntry({ nameId, ...overrides }));

const createPlan = (entries, progress = {}) =>
  createDailyPlan({ progress, reviewSchedule: indexByNameId(entries.flat()) }, TODAY);

test('the first day offers the first 3 names', () => {
  expect(createPlan([])).toEqual({
    status: 'firstDay',
    reviewIds: [],
    firstTimeIds: [1, 2, 3],
    nextReviewDate: null,
  });
});

describe('the reviews', () => {
  test('are the due and overdue names, most at risk first', () => {
    const plan = createPlan([
      buildReviewEntry({ nameId: 1, dueDate: '2027-03-05', stability: 8 }),
      buildReviewEntry({ nameId: 2, dueDate: TOMORROW, stability: 1 }),
      buildReviewEntry({ nameId: 3, dueDate: TODAY, stability: 2 }),
    ]);
    expect(plan).toMatchObject({ status: 'due', reviewIds: [3, 1] });
  });

  test('are the 20 most at risk when more are due', () => {
    const plan = createPlan([
      buildEntries(1, 10, { ...DUE, stability: 9 }),
      buildEntries(11, 30, { ...DUE, stability: 2 }),
    ]);
    expect(plan.reviewIds).toEqual(buildIdRange(11, 30));
  });

  test('count those already done today toward the limit', () => {
    const plan = createPlan([buildEntries(1, 18, REVIEWED_TODAY), buildEntries(19, 30, DUE)]);
    expect(plan.reviewIds).toEqual([19, 20]);
  });

  test('do not count names answered ahead of their due date toward the limit', () => {
    const early = { ...REVIEWED_TODAY, lastReviewKind: 'early' };
    const plan = createPlan([buildEntries(1, 30, early), buildEntries(31, 32, DUE)]);
    expect(plan.reviewIds).toEqual([31, 32]);
  });

  test('start with a name marked as learned and never answered', () => {
    const progress = { 50: buildProgress({ nameId: 50, state: 'mastered', manualMark: true }) };
    expect(createPlan([buildEntries(1, 1, DUE)], progress).reviewIds).toEqual([50, 1]);
  });
});

describe('the first-time names', () => {
  test('are the next 3 in list order, including one that was only read or heard', () => {
    const progress = { 3: buildProgress({ nameId: 3, state: 'learning' }) };
    expect(createPlan([buildEntries(2, 2, NOT_DUE)], progress).firstTimeIds).toEqual([1, 3, 4]);
  });

  test.each([
    [20, [97, 98, 99]],
    [21, []],
  ])('with %i names due are %j', (dueCount, expectedIds) => {
    const entries = [buildEntries(1, dueCount, DUE), buildEntries(dueCount + 1, 96, NOT_DUE)];
    expect(createPlan(entries).firstTimeIds).toEqual(expectedIds);
  });

  test('count those already met today toward the limit', () => {
    expect(createPlan([buildEntries(1, 2, MET_TODAY)]).firstTimeIds).toEqual([3]);
  });
});

describe('the day is done', () => {
  test('after the session, with the next review day and 3 more names on offer', () => {
    expect(createPlan([buildEntries(1, 3, MET_TODAY)])).toEqual({
      status: 'done',
      reviewIds: [],
      firstTimeIds: [4, 5, 6],
      nextReviewDate: TOMORROW,
    });
  });

  test('after more than 3 first-time names in another drill', () => {
    expect(createPlan([buildEntries(1, 10, MET_TODAY)]).status).toBe('done');
  });

  test('after 20 reviews, and the remaining ones wait until tomorrow', () => {
    const plan = createPlan([buildEntries(1, 20, REVIEWED_TODAY), buildEntries(21, 25, DUE)]);
    expect(plan).toMatchObject({ status: 'done', nextReviewDate: TOMORROW });
  });

  test('without offering new names while more than 20 are still due', () => {
    const plan = createPlan([buildEntries(1, 20, REVIEWED_TODAY), buildEntries(21, 41, DUE)]);
    expect(plan).toMatchObject({ status: 'done', firstTimeIds: [] });
  });

  test('when the session is dated one day ahead, after travel west', () => {
    const metTomorrow = { ...MET_TODAY, lastReviewDate: TOMORROW, dueDate: '2027-03-12' };
    expect(createPlan([buildEntries(1, 3, metTomorrow)]).status).toBe('done');
  });
});

test('with all 99 known and none due, a short practice offers the 5 most at risk', () => {
  const entries = [
    buildEntries(1, 94, { ...NOT_DUE, stability: 50 }),
    buildEntries(95, 99, { dueDate: '2027-03-15', stability: 14 }),
  ];
  expect(createPlan(entries, buildMasteredProgress(buildIdRange(1, 99)))).toEqual({
    status: 'nothingDue',
    reviewIds: [95, 96, 97, 98, 99],
    firstTimeIds: [],
    nextReviewDate: '2027-03-15',
  });
});
