import { randomUUID } from 'node:crypto';
import { addDays } from '../../../rules/days.js';
import { villageDay } from '../../../server/villageTime.js';
import { atTime } from './calendar.js';

const GALE = {
  topic: 'weather',
  title: 'Vent violent cette nuit',
  body: 'Des rafales de 100 km/h sont attendues. Rentrez vos bacs et évitez les chemins boisés.',
};

const WATER_CUT = {
  topic: 'utilities',
  title: 'Coupure d’eau rue du Moulin',
  body: 'L’eau est coupée le temps de raccorder la nouvelle conduite. Des bouteilles vous attendent en mairie. Pour être livré, appelez le 02 61 91 40 00.',
};

export async function addAlerts({ sql, now }, { staff }) {
  const onDay = (count, time) => atTime(addDays(villageDay(now()), count), time);
  const send = (alert) =>
    staff.post('/staff/alerts', { ...alert, draftId: randomUUID(), expiresAt: onDay(1, '16:00') });

  const { id } = await send(GALE);
  const dates = { sentAt: onDay(-13, '17:10'), expiresAt: onDay(-12, '08:00') };
  await sql`update alerts set ${sql(dates)} where id = ${id}`;
  await send(WATER_CUT);
}
