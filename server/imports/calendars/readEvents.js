import { eventSchema } from '../../../rules/events.js';
import { latitude, longitude } from '../../../rules/fields.js';
import { z } from '../../../rules/zod.js';
import { startOfVillageDay, villageDay } from '../../villageTime.js';
import { readCalendar, valueOf } from './readCalendar.js';

const pin = z.tuple([latitude, longitude]);

function positionOf(row, event, findings) {
  const geo = valueOf(event, 'geo');
  if (geo === undefined) return {};
  if (pin.safeParse(geo).success) return { lat: geo[0], lng: geo[1] };
  findings.report(row, 'bad_position', { field: 'lat', value: geo });
  return {};
}

function pastTest(now) {
  const today = villageDay(now);
  const [instant, midnight] = [now, startOfVillageDay(today)].map((date) => date.toISOString());
  return function isPast({ allDay, lastDay, startsAt, endsAt }) {
    if (allDay) return lastDay < today;
    return endsAt ? endsAt < instant : startsAt < midnight;
  };
}

export function readEvents(bytes, { now, category }, findings) {
  const events = readCalendar(bytes, { now, isPast: pastTest(now) }, findings);
  const fallbacks = { category, status: 'published' };
  for (const { row, event, occurrences } of events) {
    if (occurrences.length === 0) continue;
    const fields = {
      title: valueOf(event, 'summary'),
      description: valueOf(event, 'description'),
      category: valueOf(event, 'categories') || undefined,
      placeName: valueOf(event, 'location'),
      ...positionOf(row, event, findings),
    };
    for (const dates of occurrences) {
      if (!findings.accept(row, eventSchema, { ...fields, ...dates }, fallbacks)) break;
    }
  }
}
