import { DateTime } from 'luxon';
import { village } from '../rules/village.js';

const zone = village.timeZone;

/** The day that the village's clock shows at an instant. */
export const villageDay = (instant) => DateTime.fromJSDate(new Date(instant), { zone }).toISODate();

export const startOfVillageDay = (day) => DateTime.fromISO(day, { zone }).toJSDate();

export const endOfVillageDay = (day) => DateTime.fromISO(day, { zone }).endOf('day').toJSDate();
