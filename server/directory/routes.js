import { directoryEntrySchema } from '../../rules/directory.js';
import { forResidents } from '../editing/forResidents.js';
import { addEditingRoutes } from '../editing/routes.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { listEntries } from './queries.js';

export async function directoryRoutes(app) {
  const { sql } = app;

  app.get(
    '/directory',
    sharedAnswer(app, 'directory', async () => ({
      items: (await listEntries(sql)).map(forResidents),
    })),
  );

  app.get('/staff/directory', async () => ({ items: await listEntries(sql) }));

  addEditingRoutes(app, {
    kind: 'directory',
    table: 'directory_entries',
    schema: directoryEntrySchema,
  });
}
