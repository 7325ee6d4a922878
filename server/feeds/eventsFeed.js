import { addDays } from '../../rules/days.js';
import { textsIn } from '../texts.js';
import { calendarTime, writeCalendar } from './writeCalendar.js';

/** In iCalendar, an all-day event ends on the day after its last. */
function datesOf({ allDay, firstDay, lastDay, startsAt, endsAt }) {
  if (allDay) {
    return [
      ['dtstart', 'date', firstDay],
      ['dtend', 'date', addDays(lastDay, 1)],
    ];
  }
  return [
    ['dtstart', 'date-time', calendarTime(startsAt)],
    ['dtend', 'date-time', calendarTime(endsAt)],
  ];
}

export function eventsFeed(events, publicUrl, now) {
  const linesOf = (event) => [
    ['uid', 'text', event.id],
    ['sequence', 'integer', event.version],
    ['dtstamp', 'date-time', calendarTime(now)],
    ...datesOf(event),
    ['summary', 'text', event.title],
    ['description', 'text', event.description],
    ['categories', 'text', event.category],
    ['location', 'text', event.placeName],
    ['geo', 'float', event.lat === null ? null : [event.lat, event.lng]],
    ['url', 'uri', `${publicUrl}/pages/events/${event.id}`],
  ];
  return writeCalendar(textsIn()('feeds.events'), events.map(linesOf));
}
