import { getLastSevenDates, getMonthStart } from './dates';
import type { ActivityDay } from './records';

export function addActivity(activity: readonly ActivityDay[], today: string): ActivityDay[] {
  const actions = getActionCount(activity, today) + 1;
  return [...activity.filter((day) => day.date !== today), { date: today, actions }];
}

export function getActionCount(activity: readonly ActivityDay[], date: string): number {
  return activity.findLast((day) => day.date === date)?.actions ?? 0;
}

/** The last seven days, oldest first, including those without activity. */
export function getWeekActivity(activity: readonly ActivityDay[], today: string): ActivityDay[] {
  return getLastSevenDates(today).map((date) => ({
    date,
    actions: getActionCount(activity, date),
  }));
}

/** The active days in the month of `date`. */
export function getMonthActivity(activity: readonly ActivityDay[], date: string): ActivityDay[] {
  const monthStart = getMonthStart(date);
  const nextMonthStart = getMonthStart(date, 1);
  return activity.filter((day) => day.date >= monthStart && day.date < nextMonthStart);
}

export function getFirstActiveDate(activity: readonly ActivityDay[], today: string): string {
  return activity.reduce((firstDate, day) => (day.date < firstDate ? day.date : firstDate), today);
}
