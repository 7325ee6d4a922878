import ICAL from 'ical.js';
import { DateTime, Info } from 'luxon';
import { village } from '../../../rules/village.js';
import { z } from '../../../rules/zod.js';
import { villageDay } from '../../villageTime.js';

export class UnknownZoneError extends Error {}

const wallClock = z.union([z.iso.datetime({ local: true }), z.iso.date()]);

/** Gives a function from a zone's wall-clock time to its instant. */
function clockOf(zoneName, calendar) {
  const zone = Info.normalizeZone(zoneName);
  if (zone.isValid) return (wall) => DateTime.fromISO(wall, { zone }).toJSDate();
  // Outlook uses Windows' names for zones, and defines them in the file.
  const defined = calendar.getTimeZoneByID(zoneName);
  return (wall) => {
    if (!defined) throw new UnknownZoneError(zoneName);
    const time = ICAL.Time.fromString(wall);
    time.zone = defined;
    return time.toJSDate();
  };
}

/** A calendar's date or time as `{ wall, isDay, isUtc, instantAt }`, `wall` being as it is written. */
export function timeOf(value, zoneName, calendar) {
  const isUtc = value.endsWith('Z');
  // The parser pads a day that does not say VALUE=DATE with an empty time.
  const wall = wallClock.parse(value.replace(/Z$|T::$/, ''));
  const zone = zoneName ?? calendar.getFirstPropertyValue('x-wr-timezone') ?? village.timeZone;
  const instantAt = clockOf(isUtc ? 'utc' : zone, calendar);
  return { wall, isDay: !wall.includes('T'), isUtc, instantAt };
}

/** Every time that an event gives under one property name. A period counts by its start. */
export const timesOf = (event, name) =>
  event.getAllProperties(name).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON();
    return values.map((value) => timeOf([value].flat()[0], tzid, event.parent));
  });

export const instantOf = ({ wall, instantAt }) => instantAt(wall);

/** The day that a time stands for. Outlook writes a local midnight in UTC, so the day before. */
export function dayOf(time) {
  const endsUtcDay = time.wall.endsWith('T23:59:59');
  return time.isUtc && !endsUtcDay ? villageDay(instantOf(time)) : time.wall.slice(0, 10);
}
