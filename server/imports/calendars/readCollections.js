import { collectionDaySchema } from '../../../rules/collections.js';
import { villageDay } from '../../villageTime.js';
import { readCalendar, valueOf } from './readCalendar.js';

const dateOf = ({ firstDay, startsAt }) => firstDay ?? villageDay(startsAt);

export function readCollections(bytes, { now, area = null }, findings) {
  const today = villageDay(now);
  const isPast = (occurrence) => dateOf(occurrence) < today;
  const events = readCalendar(bytes, { now, isPast }, findings);
  for (const { row, event, occurrences, originalDay } of events) {
    const label = valueOf(event, 'summary');
    for (const date of occurrences.map(dateOf)) {
      const movedFrom = originalDay === date ? undefined : originalDay;
      if (!findings.accept(row, collectionDaySchema, { date, label, area, movedFrom })) break;
    }
  }
}
