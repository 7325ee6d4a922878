import { randomUUID } from 'node:crypto';
import {
  actualDays,
  collectionDaySchema,
  collectionSchema,
  isScheduled,
} from '../../../rules/collections.js';
import { listCollections, toCollectionRow } from '../../collections/queries.js';
import { problem } from '../findings.js';
import { collectionKey, withoutRepeats } from '../identity.js';
import { inBatches, parseItems } from './batches.js';
import { lockForImport, saveRows } from './queries.js';

/** For each label and area: the file's `items`, and the `stored` collections. */
async function groupByCollection(sql, items) {
  const groups = new Map();
  for (const item of items) {
    const key = collectionKey(item);
    if (!groups.has(key)) groups.set(key, { items: [], stored: [] });
    groups.get(key).items.push(item);
  }
  for (const row of await listCollections(sql)) groups.get(collectionKey(row))?.stored.push(row);
  return [...groups.values()];
}

/** The collection that has this day already, even if staff have since moved or cancelled it. */
const ownerOf = ({ date, movedFrom }, stored) =>
  stored.find(
    (collection) =>
      isScheduled(collection, date) ||
      (movedFrom && isScheduled(collection, movedFrom)) ||
      collection.changes.some(({ movedTo }) => movedTo === date),
  );

/** An import removes nothing, so stored days that the file passes over are pointed out. */
function daysNotInFile({ items, stored }) {
  const dates = items.flatMap(({ date, movedFrom }) => [date, movedFrom ?? date]).sort();
  const inFile = new Set(dates);
  return stored.flatMap((collection) =>
    actualDays(collection, dates[0], dates.at(-1))
      .filter(({ date, movedFrom }) => !inFile.has(date) && !inFile.has(movedFrom))
      .map(({ date }) =>
        problem(null, 'day_not_in_file', { value: `${collection.label}, ${date}` }),
      ),
  );
}

async function preview(sql, entries) {
  const groups = await groupByCollection(
    sql,
    entries.map(({ item }) => item),
  );
  const items = groups.flatMap(({ items, stored }) =>
    items.map((item) => ({ ...item, action: ownerOf(item, stored) ? 'update' : 'add' })),
  );
  items.sort((a, b) => a.date.localeCompare(b.date));
  return { items, problems: groups.flatMap(daysNotInFile) };
}

function applyMove(collection, { date, movedFrom }) {
  if (!movedFrom || !isScheduled(collection, movedFrom)) return;
  const others = collection.changes.filter((change) => change.date !== movedFrom);
  collection.changes = [...others, { date: movedFrom, movedTo: date }];
}

/** New days join the list of their label and area, which is started if there is none. */
function merge({ items, stored }) {
  const [{ label, area }] = [...stored, ...items];
  const newList = { id: randomUUID(), label, area, repeat: 'listed', days: [], changes: [] };
  const list = stored.find(({ repeat }) => repeat === 'listed') ?? newList;
  const added = items.filter((item) => !ownerOf(item, stored));
  list.days = [...list.days, ...added.map(({ date, movedFrom }) => movedFrom ?? date)];

  const collections = list === newList && added.length > 0 ? [...stored, list] : stored;
  for (const item of items.filter(({ movedFrom }) => movedFrom)) {
    collections.forEach((collection) => applyMove(collection, item));
  }
  return { collections, added: added.length };
}

async function confirm(sql, sentItems) {
  const items = withoutRepeats('collections', await parseItems(collectionDaySchema, sentItems));
  const rowOf = (collection) => ({
    id: collection.id,
    ...toCollectionRow(sql, collectionSchema.parse(collection)),
  });
  return sql.begin(async (transaction) => {
    await lockForImport(transaction, 'collections');
    const merged = (await groupByCollection(transaction, items)).map(merge);
    for await (const batch of inBatches(merged.flatMap(({ collections }) => collections))) {
      await saveRows(transaction, 'collections', batch.map(rowOf));
    }
    const added = merged.reduce((sum, group) => sum + group.added, 0);
    return { added, updated: items.length - added };
  });
}

export const collectionStore = { preview, confirm };
