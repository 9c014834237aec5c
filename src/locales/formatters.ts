import 'dayjs/locale/fr';

import dayjs from 'dayjs';

import { addDays } from '@/domain/dates';
import type { ActivityDay, PairsBest } from '@/domain/records';

import { i18n } from './i18n';

/** French writes the first day of a month as an ordinal: "1er mars", but "2 mars". */
function formatDate(date: string, template: string): string {
  const day = dayjs(date).locale('fr');
  return day.format(day.date() === 1 ? template.replace('D', 'D[er]') : template);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "lundi 11 janvier, 2 activités" */
export function formatActivityDay({ date, actions }: ActivityDay): string {
  return i18n.t('calendar.day', { count: actions, date: formatDate(date, 'dddd D MMMM') });
}

export function formatDayOfMonth(date: string): string {
  return String(dayjs(date).date());
}

/** "Janvier 2027" */
export function formatMonth(date: string): string {
  return capitalizeText(formatDate(date, 'MMMM YYYY'));
}

export function formatWeekdayInitial(date: string): string {
  return formatDate(date, 'dd').charAt(0).toUpperCase();
}

/** "hier", "aujourd’hui", "demain", "6 janv.", or "6 janv. 2028" in another year. */
export function formatRelativeDate(date: string, today: string): string {
  switch (date) {
    case today:
      return i18n.t('dates.today');
    case addDays(today, -1):
      return i18n.t('dates.yesterday');
    case addDays(today, 1):
      return i18n.t('dates.tomorrow');
    default:
      return formatDate(date, dayjs(date).isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
  }
}

/** "Auj.", "Hier" or "6 janv.", for a narrow column. */
export function formatShortDate(date: string, today: string): string {
  if (date === today) {
    return i18n.t('dates.todayShort');
  }
  const isYesterday = date === addDays(today, -1);
  return isYesterday ? capitalizeText(i18n.t('dates.yesterday')) : formatDate(date, 'D MMM');
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1:05" */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${padNumber(seconds % 60)}`;
}

/** "Record : 9 coups · 0:42", or the text for a level that has no best yet. */
export function formatPairsBest(best: PairsBest | undefined): string {
  return best
    ? i18n.t('pairs.best', { count: best.bestMoves, time: formatDuration(best.bestSeconds) })
    : i18n.t('pairs.noBest');
}

/** "08:00" */
export function formatTime({ hour, minute }: { hour: number; minute: number }): string {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}
