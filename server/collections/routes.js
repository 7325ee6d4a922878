import { actualDays, collectionSchema, isScheduled } from '../../rules/collections.js';
import { addDays } from '../../rules/days.js';
import { addEditingRoutes } from '../editing/routes.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { villageDay } from '../villageTime.js';
import { listCollections, toCollectionRow } from './queries.js';

const DAYS_AHEAD = 365;

const byDate = (a, b) => a.date.localeCompare(b.date);

/** Two rules that give one collection on the same day give it once. */
function comingCollections(collections, today) {
  const items = new Map();
  for (const collection of collections) {
    const { label, area } = collection;
    for (const { date, movedFrom } of actualDays(collection, today, addDays(today, DAYS_AHEAD))) {
      items.set(JSON.stringify([date, label, area]), { date, label, area, movedFrom });
    }
  }
  return [...items.values()].sort(byDate);
}

/** The usual days on which nobody will come, because they are cancelled or moved. */
const calledOffDays = (collections, today) =>
  collections
    .flatMap((collection) =>
      collection.changes
        .filter(
          ({ date, movedTo }) => date >= today && movedTo !== date && isScheduled(collection, date),
        )
        .map(({ date }) => ({ date, label: collection.label, area: collection.area })),
    )
    .sort(byDate);

export async function collectionRoutes(app) {
  const { sql, now } = app;

  app.get(
    '/collections',
    sharedAnswer(app, 'collections', async () => {
      const collections = await listCollections(sql);
      const today = villageDay(now());
      return {
        items: comingCollections(collections, today),
        calledOff: calledOffDays(collections, today),
      };
    }),
  );

  app.get('/staff/collections', async () => ({ items: await listCollections(sql) }));

  addEditingRoutes(app, {
    kind: 'collections',
    table: 'collections',
    schema: collectionSchema,
    toRow: (fields) => toCollectionRow(sql, fields),
  });
}
