import { addDays, daysBetween } from '../../../rules/days.js';
import { startsOf } from './repeats.js';
import { dayOf, instantOf, timesOf } from './times.js';

const DAY_SECONDS = 24 * 60 * 60;

/** An all-day event's end is the day after its last, though some calendars give the last itself. */
function allDayDates(starts, { start, end, seconds }) {
  const days = end
    ? daysBetween(dayOf(start), dayOf(end))
    : Math.ceil((seconds ?? 0) / DAY_SECONDS);
  return starts.map(dayOf).map((firstDay) => ({
    allDay: true,
    firstDay,
    lastDay: addDays(firstDay, days === 0 ? 0 : days - 1),
  }));
}

function timedDates(starts, { start, end, seconds }) {
  const length = end ? instantOf(end) - instantOf(start) : seconds && seconds * 1000;
  return starts.map(instantOf).map((startsAt) => ({
    allDay: false,
    startsAt: startsAt.toISOString(),
    endsAt: length === undefined ? undefined : new Date(startsAt.getTime() + length).toISOString(),
  }));
}

/** When an event takes place, each time in the fields of our own events. */
export function occurrencesOf(event, replaced, horizon) {
  const [start] = timesOf(event, 'dtstart');
  const [end] = timesOf(event, 'dtend');
  const seconds = event.getFirstPropertyValue('duration')?.toSeconds();
  const allDay =
    start.isDay || event.getFirstPropertyValue('x-microsoft-cdo-alldayevent') === 'TRUE';
  const starts = startsOf({ event, start, allDay }, replaced, horizon);
  return (allDay ? allDayDates : timedDates)(starts, { start, end, seconds });
}
