import { eventSchema } from '../../rules/events.js';
import { forResidents } from '../editing/forResidents.js';
import { addEditingRoutes } from '../editing/routes.js';
import { orNotFound } from '../http/errors.js';
import { byId } from '../http/params.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { findPublishedEvent, listAllEvents, listUpcomingEvents } from './queries.js';
import { toEventRow } from './toEventRow.js';

export async function eventRoutes(app) {
  const { sql, now } = app;

  app.get(
    '/events',
    sharedAnswer(app, 'events', async () => ({
      items: (await listUpcomingEvents(sql, now())).map(forResidents),
    })),
  );

  app.get('/events/:id', byId, async ({ params }) =>
    forResidents(orNotFound(await findPublishedEvent(sql, params.id))),
  );

  app.get('/staff/events', async () => ({ items: await listAllEvents(sql, now()) }));

  addEditingRoutes(app, {
    kind: 'events',
    table: 'events',
    schema: eventSchema,
    toRow: toEventRow,
  });
}
