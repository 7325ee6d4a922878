import { DateTime } from 'luxon';
import { addDays, weekdayOf } from '../../../rules/days.js';
import { village } from '../../../rules/village.js';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** The instant at which the village's clock shows `time` (`HH:mm`) on `day`. */
export const atTime = (day, time) =>
  DateTime.fromISO(`${day}T${time}`, { zone: village.timeZone }).toJSDate();

/** The first such weekday after `today`, or the one `weeksLater`. */
export function nextWeekday(today, weekday, weeksLater = 0) {
  const daysAhead = ((WEEKDAYS.indexOf(weekday) + 7 - weekdayOf(today)) % 7) + 1;
  return addDays(today, daysAhead + 7 * weeksLater);
}
