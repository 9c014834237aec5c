import fc from 'fast-check';

import {
  addActivity,
  getActionCount,
  getFirstActiveDate,
  getMonthActivity,
  getWeekActivity,
} from '@/domain/activity';

const buildActivity = (dates) => dates.reduce((days, date) => addActivity(days, date), []);

test('each day has one entry that counts its activities, in any order of dates', () => {
  const dateArbitrary = fc.integer({ min: 1, max: 5 }).map((day) => `2027-03-0${day}`);
  fc.assert(
    fc.property(fc.array(dateArbitrary), dateArbitrary, (dates, date) => {
      const activity = buildActivity(dates);
      expect(activity).toHaveLength(new Set(dates).size);
      expect(getActionCount(activity, date)).toBe(dates.filter((other) => other === date).length);
    }),
  );
});

test('the week ends today and leaves out older and future activity', () => {
  const activity = buildActivity(['2027-02-23', '2027-02-24', '2027-03-02', '2027-03-03']);
  const week = getWeekActivity(activity, '2027-03-02');
  expect(week.map((day) => day.actions)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('the month holds its first and last day, and none of its neighbours', () => {
  const activity = buildActivity(['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01']);
  const month = getMonthActivity(activity, '2027-03-15');
  expect(month.map((day) => day.date)).toEqual(['2027-03-01', '2027-03-31']);
});

test('the first active date is the earliest one, or today without activity', () => {
  const activity = buildActivity(['2027-03-02', '2027-03-01', '2027-03-03']);
  expect(getFirstActiveDate(activity, '2027-03-10')).toBe('2027-03-01');
  expect(getFirstActiveDate([], '2027-03-10')).toBe('2027-03-10');
});
