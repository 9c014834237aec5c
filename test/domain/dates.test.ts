import { getMonthStart, getMonthWeeks } from '@/domain/dates';

test.each([
  ['2027-03-31', 0, '2027-03-01'],
  ['2027-03-31', -1, '2027-02-01'],
  ['2027-12-15', 1, '2028-01-01'],
])('the month of %s, offset by %i, starts on %s', (date, monthOffset, expected) => {
  expect(getMonthStart(date, monthOffset)).toBe(expected);
});

describe('the weeks of a month', () => {
  test('run from Monday to Sunday, with null outside the month', () => {
    const weeks = getMonthWeeks('2027-08-15');
    expect(weeks[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
    expect(weeks[5]).toEqual(['2027-08-30', '2027-08-31', null, null, null, null, null]);
  });

  test('include no empty week', () => {
    expect(getMonthWeeks('2027-02-10')).toHaveLength(4);
  });

  test('include a leap day', () => {
    expect(getMonthWeeks('2028-02-10').flat()).toContain('2028-02-29');
  });
});
