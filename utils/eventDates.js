import { t } from 'i18next';
import { dateAndTime, dayOf, dayRange, timeOf, weekdayAndDate } from './dates';
import { dotted } from './dotted';

export const firstDayOf = (event) => (event.allDay ? event.firstDay : dayOf(event.startsAt));

const lastDayOf = (event) =>
  event.allDay ? (event.lastDay ?? event.firstDay) : dayOf(event.endsAt ?? event.startsAt);

const lastsOneDay = (event) => firstDayOf(event) === lastDayOf(event);

function hoursOf({ allDay, startsAt, endsAt }) {
  if (allDay) return t('events.allDay');
  return endsAt ? `${timeOf(startsAt)} – ${timeOf(endsAt)}` : timeOf(startsAt);
}

/** For a row whose badge already shows the first day. */
export function shortWhen(event) {
  if (lastsOneDay(event)) return hoursOf(event);
  const days = dayRange(firstDayOf(event), lastDayOf(event));
  return event.allDay ? days : dotted(timeOf(event.startsAt), days);
}

export function fullWhen(event) {
  if (lastsOneDay(event))
    return `${weekdayAndDate(firstDayOf(event))}, ${hoursOf(event).toLowerCase()}`;
  if (event.allDay) return `${weekdayAndDate(event.firstDay)} – ${weekdayAndDate(event.lastDay)}`;
  return t('events.fromTo', { from: dateAndTime(event.startsAt), to: dateAndTime(event.endsAt) });
}
