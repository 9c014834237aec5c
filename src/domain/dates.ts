import dayjs from 'dayjs';

// A date is a local calendar date, "YYYY-MM-DD". Two dates compare correctly as strings.

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

export function toLocalDate(instant: Date | string): string {
  return dayjs(instant).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** The first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return dayjs(date).startOf('month').add(monthOffset, 'month').format(DATE_FORMAT);
}

/** The month of `date` as weeks from Monday to Sunday, with null outside the month. */
export function getMonthWeeks(date: string): (string | null)[][] {
  const firstDay = dayjs(date).startOf('month');
  const dayCount = firstDay.daysInMonth();
  const leadingCount = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount;
      const isInMonth = dayIndex >= 0 && dayIndex < dayCount;
      return isInMonth ? firstDay.add(dayIndex, 'day').format(DATE_FORMAT) : null;
    }),
  );
}

/** The seven dates that end with `today`, oldest first. */
export function getLastSevenDates(today: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(today, index + 1 - DAYS_PER_WEEK),
  );
}

export function getMillisecondsUntilMidnight(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now);
}
