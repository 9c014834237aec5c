/* global setTimeZone */
import fc from 'fast-check';

import { addActivity, getWeekActivity } from '@/domain/activity';
import { addDays, getMillisecondsUntilMidnight, toLocalDate } from '@/domain/dates';
import { scheduleAnswer } from '@/domain/review';
import { advanceStreak, getCurrentStreak } from '@/domain/streak';
import { buildProgress, buildReviewEntry } from '@test/builders';

const HOUR_MS = 3_600_000;
const NO_STREAK = { current: 0, best: 0, lastActiveDate: null };

const addUtcDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * 24 * HOUR_MS).toISOString().slice(0, 10);

describe.each([
  ['Europe/Paris', '2027-03-28', 23],
  ['Europe/Paris', '2027-10-31', 25],
  ['America/Los_Angeles', '2027-03-14', 23],
  ['America/Los_Angeles', '2027-11-07', 25],
  ['Pacific/Auckland', '2027-09-26', 23],
  ['Pacific/Auckland', '2027-04-04', 25],
])('in %s, where %s lasts %i hours', (timeZone, changeDate, hourCount) => {
  const getLocalTime = (dayOffset, time) =>
    new Date(`${addUtcDays(changeDate, dayOffset)}T${time}`);
  const getActiveDates = () =>
    [getLocalTime(-1, '23:30'), getLocalTime(0, '23:30'), getLocalTime(1, '00:30')].map((time) =>
      toLocalDate(time),
    );

  beforeEach(() => setTimeZone(timeZone));

  test('the next midnight is that many hours after the previous one', () => {
    expect(getMillisecondsUntilMidnight(getLocalTime(0, '00:00'))).toBe(hourCount * HOUR_MS);
  });

  test('activity at 23:30, 23:30 and 00:30 around the change is a streak of 3', () => {
    const streak = getActiveDates().reduce((sum, date) => advanceStreak(sum, date), NO_STREAK);
    expect(streak.current).toBe(3);
  });

  test('the strip shows 7 consecutive days with that activity', () => {
    const activity = getActiveDates().reduce((days, date) => addActivity(days, date), []);
    expect(getWeekActivity(activity, addUtcDays(changeDate, 1))).toEqual(
      [0, 0, 0, 0, 1, 1, 1].map((actions, index) => ({
        date: addUtcDays(changeDate, index - 5),
        actions,
      })),
    );
  });

  test('a streak lasts until the end of the changed day, and no longer', () => {
    const streak = advanceStreak(NO_STREAK, toLocalDate(getLocalTime(-1, '00:00')));
    expect(getCurrentStreak(streak, toLocalDate(getLocalTime(0, '23:59')))).toBe(1);
    expect(getCurrentStreak(streak, toLocalDate(getLocalTime(1, '00:00')))).toBe(0);
  });

  test('any instant near the change has the local date that Intl reports', () => {
    const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
    fc.assert(
      fc.property(fc.noBias(fc.integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS })), (offsetMs) => {
        const instant = new Date(Date.parse(changeDate) + offsetMs);
        expect(toLocalDate(instant.toISOString())).toBe(dateFormat.format(instant));
      }),
    );
  });

  test('adding any number of days follows the calendar', () => {
    fc.assert(
      fc.property(fc.integer({ min: -400, max: 400 }), (dayCount) => {
        expect(addDays(changeDate, dayCount)).toBe(addUtcDays(changeDate, dayCount));
      }),
    );
  });

  test('a review across the change is scheduled as in UTC', () => {
    const scheduleReview = () =>
      scheduleAnswer({
        entry: buildReviewEntry({ lastReviewDate: addUtcDays(changeDate, -2) }),
        previousProgress: buildProgress(),
        isCorrect: true,
        isMastered: true,
        today: addUtcDays(changeDate, 1),
      });
    const localEntry = scheduleReview();
    setTimeZone('UTC');
    expect(localEntry).toEqual(scheduleReview());
  });
});

test('flying west across the date line neither breaks nor inflates the streak', () => {
  const streaks = [NO_STREAK];
  for (const [timeZone, timestamp] of [
    ['Pacific/Auckland', '2027-06-01T20:00:00Z'],
    ['America/Los_Angeles', '2027-06-02T06:00:00Z'],
    ['America/Los_Angeles', '2027-06-02T20:00:00Z'],
    ['America/Los_Angeles', '2027-06-03T20:00:00Z'],
  ]) {
    setTimeZone(timeZone);
    streaks.push(advanceStreak(streaks.at(-1), toLocalDate(timestamp)));
  }
  expect(streaks.map((streak) => streak.current)).toEqual([0, 1, 1, 1, 2]);
});
