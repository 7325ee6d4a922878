import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import i18next, { t } from 'i18next';
import { daysBetween } from '../rules/days';

// These take an instant, shown in the phone's zone, or a plain day, which never shifts:
// parseISO reads `2027-01-04` as local midnight, where `new Date` would read it as UTC.
const toDate = (value) => (typeof value === 'string' ? parseISO(value) : value);

const show = (value, pattern) =>
  format(toDate(value), pattern, { locale: i18next.language === 'fr' ? fr : enGB });

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export const dayOf = (value) => format(toDate(value), 'yyyy-MM-dd');
export const timeOf = (value) => show(value, 'HH:mm');
export const dayNumber = (value) => show(value, 'd');
const dayInText = (value) => (dayNumber(value) === '1' ? t('dates.first') : dayNumber(value));
export const shortMonth = (value) => show(value, 'MMM').replace('.', '');
export const monthAndYear = (value) => capitalised(show(value, 'MMMM yyyy'));
export const weekdayAndNumber = (value) =>
  capitalised(`${show(value, 'EEEE')} ${dayInText(value)}`);

/** "6 January", with the year when it is not this one. */
export function dateOf(value) {
  const isThisYear = toDate(value).getFullYear() === new Date().getFullYear();
  return show(value, isThisYear ? t('dates.thisYearPattern') : t('dates.otherYearPattern'));
}

export const weekdayAndDate = (value) => capitalised(`${show(value, 'EEEE')} ${dateOf(value)}`);

/** "Today", "Tomorrow", "Yesterday" or "Saturday 9 January". */
export function nearDay(value, today) {
  const names = { '-1': t('dates.yesterday'), 0: t('dates.today'), 1: t('dates.tomorrow') };
  return names[daysBetween(today, dayOf(value))] ?? weekdayAndDate(value);
}

export const nearDayAndTime = (value, today) => `${nearDay(value, today)}, ${timeOf(value)}`;

export const dateAndTime = (value) =>
  t('dates.dateAtTime', { date: dateOf(value), time: timeOf(value) });

/** "4 – 8 January", or "28 December – 1 January". */
export function dayRange(first, last) {
  const isOneMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${isOneMonth ? dayInText(first) : dateOf(first)} – ${dateOf(last)}`;
}

/** The instant at which the phone's clock shows `time` on `day`. */
export const instantAt = (day, time) => parseISO(`${day}T${time}`).toISOString();

/** "Until 16:00 today", or "Until 9 January at 16:00". */
export const until = (instant, today) =>
  dayOf(instant) === today
    ? t('dates.untilToday', { time: timeOf(instant) })
    : t('dates.until', { when: dateAndTime(instant) });
