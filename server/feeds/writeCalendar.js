import ICAL from 'ical.js';
import { printable } from './printable.js';

// A line may have 75 bytes, and the library does not count the space that starts a folded one.
ICAL.foldLength = 74;

const toProperties = (lines) =>
  lines
    .filter(([, , value]) => value !== null)
    .map(([name, type, value]) => [name, {}, type, type === 'text' ? printable(value) : value]);

/** An instant as the library takes it: in UTC, to the second. */
export const calendarTime = (date) => date && `${date.toISOString().slice(0, 19)}Z`;

/** An iCalendar file. Each event is a list of `[name, type, value]`; a null value is left out. */
export function writeCalendar(name, events) {
  const heading = toProperties([
    ['version', 'text', '2.0'],
    ['prodid', 'text', '-//Village Civic//EN'],
    // An extension has no declared type, and with "text" the library would add VALUE=TEXT.
    ['x-wr-calname', 'unknown', name],
  ]);
  const components = events.map((lines) => ['vevent', toProperties(lines), []]);
  return ICAL.stringify(['vcalendar', heading, components]);
}
