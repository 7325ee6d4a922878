import { createContext, Script } from 'node:vm';
import ICAL from 'ical.js';
import { addDays } from '../../../rules/days.js';
import { refusal } from '../refusals.js';
import { dayOf, instantOf, timeOf, timesOf } from './times.js';

const MAX_DATES_PER_RULE = 30_000;
const RULE_TIME_LIMIT_MS = 1500;

const callWork = new Script('work()');
const workContext = createContext();

/** The library searches for ever for a date such as 30 February, and only `vm` can stop a loop. */
function withinTimeLimit(work) {
  workContext.work = work;
  try {
    return callWork.runInContext(workContext, { timeout: RULE_TIME_LIMIT_MS });
  } catch (error) {
    throw error.code === 'ERR_SCRIPT_EXECUTION_TIMEOUT' ? refusal('file_too_complex') : error;
  }
}

/** The library turns a 29 February that a year lacks into 1 March, where the standard skips it. */
function isInMonthOfRule(wall, { freq, parts }, start) {
  const monthOf = (time) => Number(time.slice(5, 7));
  if (parts.BYMONTH) return parts.BYMONTH.includes(monthOf(wall));
  const isAnniversary = freq === 'YEARLY' && Object.keys(parts).length === 0;
  return !isAnniversary || monthOf(wall) === monthOf(start.wall);
}

/** Expands on the wall clock, so that 18:00 stays 18:00 when summer time ends. */
function wallTimesOf(rule, start, lastDay) {
  const endless = rule.clone();
  endless.until = null;
  const iterator = endless.iterator(ICAL.Time.fromString(start.wall));
  const walls = [];
  for (let next = iterator.next(); next; next = iterator.next()) {
    const wall = next.toString();
    if (wall.slice(0, 10) > lastDay) break;
    if (walls.push(wall) > MAX_DATES_PER_RULE) throw refusal('file_too_complex');
  }
  return walls.filter((wall) => isInMonthOfRule(wall, rule, start));
}

function startsOfRule(rule, { event, start, allDay }, horizon) {
  const zoneName = event.getFirstProperty('dtstart').getParameter('tzid');
  const until = rule.until && timeOf(rule.until.toString(), zoneName, event.parent);
  const lastDay = until && dayOf(until) < horizon ? addDays(dayOf(until), 1) : horizon;
  const walls = withinTimeLimit(() => wallTimesOf(rule, start, lastDay));
  const starts = walls.map((wall) => ({ ...start, wall }));
  if (!until) return starts;
  const measure = allDay || until.isDay ? dayOf : instantOf;
  const limit = measure(until);
  return starts.filter((time) => measure(time) <= limit);
}

/** Each start of an event up to the day `horizon`, less its exceptions and the `replaced` times. */
export function startsOf(series, replaced, horizon) {
  const { event, start, allDay } = series;
  const rules = event.getAllProperties('rrule').map((property) => property.getFirstValue());
  const repeats = rules.flatMap((rule) => startsOfRule(rule, series, horizon));
  const exceptions = [...timesOf(event, 'exdate'), ...replaced];
  // An added day takes the event's usual time.
  const added = timesOf(event, 'rdate').map((time) =>
    time.isDay ? { ...start, wall: time.wall + start.wall.slice(10) } : time,
  );

  const starts = [start, ...repeats.filter(({ wall }) => wall > start.wall), ...added];
  if (exceptions.length === 0) return starts;
  const keyOf = (time) => (allDay || time.isDay ? dayOf(time) : instantOf(time).getTime());
  const excluded = new Set(exceptions.map(keyOf));
  return starts.filter((time) => !excluded.has(keyOf(time)) && !excluded.has(dayOf(time)));
}
