import { t } from 'i18next';
import { addDays } from '../rules/days';
import { instantAt } from './dates';

export const REMINDER_TIME = '19:00';

/** The coming collections of one area, or of all when it is null, as `{ id, date, collections }`. */
export function collectionDays(collections, area, today) {
  const days = new Map();
  for (const collection of collections) {
    const { date } = collection;
    const isForArea = area === null || collection.area === null || collection.area === area;
    if (date < today || !isForArea) continue;
    if (!days.has(date)) days.set(date, { id: date, date, collections: [] });
    days.get(date).collections.push(collection);
  }
  return [...days.values()];
}

/** Names the area too, unless the resident has chosen theirs. */
export const collectionName = ({ label, area }, chosenArea) =>
  area && !chosenArea ? `${label} (${area})` : label;

export const collectionNames = (day, area) =>
  day.collections.map((collection) => collectionName(collection, area)).join(', ');

export const remindersFor = (days, area, now) =>
  days
    .map((day) => ({
      day: day.date,
      at: new Date(instantAt(addDays(day.date, -1), REMINDER_TIME)),
      title: t('collections.reminderTitle'),
      body: collectionNames(day, area),
    }))
    .filter(({ at }) => at > now);
