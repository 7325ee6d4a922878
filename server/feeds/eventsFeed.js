import ical from 'ical-generator';
import { addDays } from '../../rules/days.js';
import { textsIn } from '../texts.js';
import { printable } from './printable.js';

/** In iCalendar, an all-day event ends on the day after its last. */
const datesOf = ({ allDay, firstDay, lastDay, startsAt, endsAt }) =>
  allDay
    ? { allDay, start: new Date(firstDay), end: new Date(addDays(lastDay, 1)) }
    : { start: startsAt, end: endsAt };

function locationOf({ placeName, lat, lng }) {
  if (placeName === null && lat === null) return null;
  return {
    ...(placeName !== null && { title: printable(placeName) }),
    ...(lat !== null && { geo: { lat, lon: lng } }),
  };
}

export function eventsFeed(events, publicUrl, now) {
  const calendar = ical({
    name: textsIn()('feeds.events'),
    prodId: { company: 'Village Civic', product: 'Events' },
  });
  for (const event of events) {
    calendar.createEvent({
      id: event.id,
      sequence: event.version,
      stamp: now,
      summary: printable(event.title),
      description: event.description && printable(event.description),
      categories: event.category ? [{ name: printable(event.category) }] : [],
      location: locationOf(event),
      url: `${publicUrl}/pages/events/${event.id}`,
      ...datesOf(event),
    });
  }
  return calendar.toString();
}
