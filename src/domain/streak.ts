import { addDays } from './dates';
import type { Streak } from './records';

export function advanceStreak(streak: Streak, today: string): Streak {
  const { lastActiveDate } = streak;
  // After travel to the west, the last active date can be one day ahead of the local date.
  if (lastActiveDate === today || lastActiveDate === addDays(today, 1)) {
    return streak;
  }
  const current = lastActiveDate === addDays(today, -1) ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastActiveDate: today };
}

/** The streak to display: the stored one only changes at the next activity. */
export function getCurrentStreak(streak: Streak, today: string): number {
  const isBroken = streak.lastActiveDate === null || streak.lastActiveDate < addDays(today, -1);
  return isBroken ? 0 : streak.current;
}
