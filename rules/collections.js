import { addDays, daysBetween, weekdayOf } from './days.js';
import { day, optional, text } from './fields.js';
import { z } from './zod.js';

export const REPEATS = ['weekly', 'monthly', 'listed'];
const MAX_COLLECTION_DAYS = 1000;

const collectionLabel = text(1, 100);
export const collectionArea = optional(text(1, 100));

function checkDays({ repeat, firstDay, lastDay, days, changes }, context) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (repeat === 'listed') {
    if (days.length === 0) refuse('days', 'tooFew:1');
  } else if (!firstDay) {
    refuse('firstDay', 'required');
  } else if (lastDay && lastDay < firstDay) {
    refuse('lastDay', 'beforeStart');
  }
  if (new Set(changes.map(({ date }) => date)).size < changes.length) refuse('changes', 'repeated');
}

/** No `area` means the whole village. A change with no `movedTo` cancels its day. */
export const collectionSchema = z
  .object({
    label: collectionLabel,
    area: collectionArea,
    repeat: z.enum(REPEATS),
    interval: z.int().min(1).max(52).default(1),
    firstDay: optional(day),
    lastDay: optional(day),
    days: z
      .array(day)
      .max(MAX_COLLECTION_DAYS)
      .transform((days) => [...new Set(days)].sort())
      .default([]),
    changes: z
      .array(z.object({ date: day, movedTo: optional(day) }))
      .max(MAX_COLLECTION_DAYS)
      .default([]),
  })
  .superRefine(checkDays);

/** One day of one collection, as an import gives it. */
export const collectionDaySchema = z.object({
  date: day,
  label: collectionLabel,
  area: collectionArea,
  movedFrom: optional(day),
});

function weeklyDays({ firstDay, interval }, from, to) {
  const step = 7 * interval;
  const first = addDays(firstDay, Math.ceil(daysBetween(firstDay, from) / step) * step);
  const days = [];
  for (let next = first; next <= to; next = addDays(next, step)) days.push(next);
  return days;
}

/** Months counted from year 0, so that they add up across years. */
const monthOf = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

/** Not every month has a fifth Monday, so a fifth stands for the last. */
function nthWeekday(month, nth, weekday) {
  const first = `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
  const date = addDays(first, ((weekday - weekdayOf(first) + 7) % 7) + 7 * (nth - 1));
  return monthOf(date) === month ? date : addDays(date, -7);
}

function monthlyDays({ firstDay, interval }, from, to) {
  const nth = Math.ceil(Number(firstDay.slice(8)) / 7);
  const days = [];
  for (let month = monthOf(from); month <= monthOf(to); month += 1) {
    const isDue = (month - monthOf(firstDay)) % interval === 0;
    if (isDue) days.push(nthWeekday(month, nth, weekdayOf(firstDay)));
  }
  return days;
}

/** The days that a collection's rule gives from `from` to `to`, both included, before changes. */
export function scheduledDays(collection, from, to) {
  const { repeat, firstDay, lastDay, days } = collection;
  if (repeat === 'listed') return days.filter((date) => date >= from && date <= to);

  const start = firstDay > from ? firstDay : from;
  const end = lastDay && lastDay < to ? lastDay : to;
  const daysOf = repeat === 'weekly' ? weeklyDays : monthlyDays;
  return daysOf(collection, start, end).filter((date) => date >= start && date <= end);
}

export const isScheduled = (collection, date) => scheduledDays(collection, date, date).length > 0;

/** The days on which the bins are really collected, as `{ date, movedFrom }`, in no order. */
export function actualDays(collection, from, to) {
  const changed = new Set(collection.changes.map(({ date }) => date));
  const kept = scheduledDays(collection, from, to)
    .filter((date) => !changed.has(date))
    .map((date) => ({ date, movedFrom: null }));
  const moved = collection.changes
    .filter(({ movedTo }) => movedTo && movedTo >= from && movedTo <= to)
    .filter(({ date }) => isScheduled(collection, date))
    .map(({ date, movedTo }) => ({ date: movedTo, movedFrom: date }));
  return [...kept, ...moved];
}
