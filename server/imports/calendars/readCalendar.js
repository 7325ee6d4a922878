import ICAL from 'ical.js';
import { addDays } from '../../../rules/days.js';
import { MAX_IMPORT_ROWS } from '../../../rules/imports.js';
import { ApiError } from '../../http/errors.js';
import { villageDay } from '../../villageTime.js';
import { fileText, isOldOfficeFile, isZip } from '../fileText.js';
import { refusal } from '../refusals.js';
import { occurrencesOf } from './occurrences.js';
import { dayOf, timesOf, UnknownZoneError } from './times.js';

const DAYS_AHEAD = 365;
// Not where the line is folded, since those are part of its text.
const TRAILING_SPACES = /(?<![ \t])[ \t]+(?=\n[^ \t])/g;

function parseEvents(bytes) {
  if (isZip(bytes) || isOldOfficeFile(bytes)) throw refusal('not_a_calendar');
  const text = fileText(bytes).trim().replace(TRAILING_SPACES, '');
  if (!/^BEGIN:VCALENDAR/i.test(text)) throw refusal('not_a_calendar');
  try {
    const parsed = ICAL.parse(text);
    const calendars = Array.isArray(parsed[0]) ? parsed : [parsed];
    return calendars.flatMap((data) => new ICAL.Component(data).getAllSubcomponents('vevent'));
  } catch {
    throw refusal('not_a_calendar');
  }
}

/** A property's first value as the file gives it, or undefined. */
export const valueOf = (event, name) => event.getFirstProperty(name)?.toJSON()[3];

/** An event with a RECURRENCE-ID replaces one date of the series that has the same UID. */
const isReplacement = (event) => event.hasProperty('recurrence-id');

function groupByUid(events) {
  const groups = new Map();
  for (const event of events) {
    const uid = valueOf(event, 'uid');
    if (!groups.has(uid)) groups.set(uid, { replacements: [] });
    if (!uid) continue;
    if (isReplacement(event)) groups.get(uid).replacements.push(event);
    else groups.get(uid).series = event;
  }
  return groups;
}

function reasonToSkip(event) {
  if (/^cancelled/i.test(valueOf(event, 'status'))) return 'cancelled';
  return /^(private|confidential)/i.test(valueOf(event, 'class')) ? 'private' : null;
}

function readDates(event, replacements, horizon) {
  // "This and the following" would change dates that the replacement does not list.
  if (replacements.some((other) => other.getFirstProperty('recurrence-id').getParameter('range'))) {
    throw new RangeError('RANGE is not supported');
  }
  const [original] = timesOf(event, 'recurrence-id');
  const replaced = original ? [] : replacements.flatMap((other) => timesOf(other, 'recurrence-id'));
  const occurrences = occurrencesOf(event, replaced, horizon);
  return { occurrences, originalDay: original && dayOf(original) };
}

const endsBeforeStart = ({ startsAt, endsAt, firstDay, lastDay }) =>
  endsAt < startsAt || lastDay < firstDay;

/**
 * Reads an iCalendar file as `{ row, event, occurrences, originalDay }` for each usable event.
 * Repeats are expanded a year ahead, and occurrences for which `isPast` holds are only counted.
 */
export function readCalendar(bytes, { now, isPast }, findings) {
  const events = parseEvents(bytes);
  if (events.length > MAX_IMPORT_ROWS) throw refusal('too_many_rows');
  const groups = groupByUid(events);
  const horizon = addDays(villageDay(now), DAYS_AHEAD);
  const usable = [];
  let dateCount = 0;

  function readEvent(row, event) {
    const { series, replacements } = groups.get(valueOf(event, 'uid'));
    const reason = reasonToSkip(event) ?? (isReplacement(event) && series && reasonToSkip(series));
    if (reason) return findings.skip(reason);

    const { occurrences, originalDay } = readDates(event, replacements, horizon);
    if (occurrences.some(endsBeforeStart)) {
      return findings.report(row, 'ends_before_start', { value: valueOf(event, 'summary') });
    }
    const coming = occurrences.filter((occurrence) => !isPast(occurrence));
    findings.skip('past', occurrences.length - coming.length);
    dateCount += coming.length;
    if (dateCount > MAX_IMPORT_ROWS) throw refusal('too_many_rows');
    usable.push({ row, event, occurrences: coming, originalDay });
  }

  for (const [index, event] of events.entries()) {
    const row = index + 1;
    // The library reads a value only when asked for it, and throws on one that is malformed.
    try {
      readEvent(row, event);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      if (error instanceof UnknownZoneError) {
        findings.report(row, 'unknown_time_zone', { value: error.message });
      } else {
        findings.report(row, 'bad_event', { value: valueOf(event, 'summary') });
      }
    }
  }
  return usable;
}
