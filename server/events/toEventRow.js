import { endOfVillageDay, startOfVillageDay, villageDay } from '../villageTime.js';

/** An event stays upcoming until it ends, or until its day ends when it has no end. */
export function toEventRow(event) {
  if (!event.allDay) {
    const upcomingUntil = event.endsAt ?? endOfVillageDay(villageDay(event.startsAt));
    return { ...event, firstDay: null, lastDay: null, upcomingUntil };
  }
  const lastDay = event.lastDay ?? event.firstDay;
  const endsAt = endOfVillageDay(lastDay);
  const startsAt = startOfVillageDay(event.firstDay);
  return { ...event, lastDay, startsAt, endsAt, upcomingUntil: endsAt };
}
