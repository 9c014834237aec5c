import fc from 'fast-check';

import { advanceStreak, getCurrentStreak } from '@/domain/streak';
import { buildStreak } from '@test/builders';

const TODAY = '2027-03-01';
const NO_STREAK = { current: 0, best: 0, lastActiveDate: null };

describe('an activity', () => {
  test('starts the first streak', () => {
    expect(advanceStreak(NO_STREAK, TODAY)).toEqual({ current: 1, best: 1, lastActiveDate: TODAY });
  });

  test.each([
    ['yesterday', 3, '2027-02-28'],
    ['two days ago', 1, '2027-02-27'],
    ['two days ahead', 1, '2027-03-03'],
  ])('after one dated %s turns a streak of 2 into %i', (_, current, lastActiveDate) => {
    const streak = buildStreak({ current: 2, best: 5, lastActiveDate });
    expect(advanceStreak(streak, TODAY)).toEqual({ current, best: 5, lastActiveDate: TODAY });
  });

  test.each([
    ['today', TODAY],
    ['one day ahead, after travel west,', '2027-03-02'],
  ])('after one dated %s changes nothing', (_, lastActiveDate) => {
    const streak = buildStreak({ lastActiveDate });
    expect(advanceStreak(streak, TODAY)).toEqual(streak);
  });

  test('raises the best streak when it exceeds it', () => {
    const streak = buildStreak({ current: 5, best: 5, lastActiveDate: '2027-02-28' });
    expect(advanceStreak(streak, TODAY).best).toBe(6);
  });
});

describe('the displayed streak', () => {
  test('is 0 before any activity', () => {
    expect(getCurrentStreak(NO_STREAK, TODAY)).toBe(0);
  });

  test.each([
    [2, '2027-03-02'],
    [2, TODAY],
    [2, '2027-02-28'],
    [0, '2027-02-27'],
    [0, '2026-03-01'],
  ])(`is %i on ${TODAY} when lastActiveDate is %s`, (expected, lastActiveDate) => {
    expect(getCurrentStreak(buildStreak({ current: 2, lastActiveDate }), TODAY)).toBe(expected);
  });
});

test('after any dates, current is the last run of consecutive days and best the longest', () => {
  // The range crosses a year end and 2028-02-29.
  const toDate = (dayIndex) =>
    new Date(Date.UTC(2027, 11, 20 + dayIndex)).toISOString().slice(0, 10);

  fc.assert(
    fc.property(fc.array(fc.nat(2), { minLength: 80, maxLength: 80 }), (activityCounts) => {
      const dates = activityCounts.flatMap((count, index) => Array(count).fill(toDate(index)));
      const runLengths = activityCounts
        .join('')
        .split(/0+/)
        .map((run) => run.length)
        .filter(Boolean);

      expect(dates.reduce((streak, date) => advanceStreak(streak, date), NO_STREAK)).toEqual({
        current: runLengths.at(-1) ?? 0,
        best: Math.max(0, ...runLengths),
        lastActiveDate: dates.at(-1) ?? null,
      });
    }),
    { numRuns: 50 },
  );
});
