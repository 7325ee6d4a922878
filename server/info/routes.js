import { infoPageSchema } from '../../rules/info.js';
import { forResidents } from '../editing/forResidents.js';
import { addEditingRoutes, addReorderRoute } from '../editing/routes.js';
import { withOrder } from '../editing/withOrder.js';
import { checkFileIds } from '../files/checkFileIds.js';
import { withAttachments } from '../files/present.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { listInfoPages } from './queries.js';

const kind = 'info';
const table = 'info_pages';

export async function infoRoutes(app) {
  const { sql } = app;

  app.get(
    '/info',
    sharedAnswer(app, kind, async () => ({ items: (await listInfoPages(sql)).map(forResidents) })),
  );

  app.get('/staff/info', async () => ({ items: await listInfoPages(sql) }));

  addReorderRoute(app, { kind, table });
  addEditingRoutes(app, {
    kind,
    table,
    schema: infoPageSchema,
    async toRow(fields, { stored }) {
      await checkFileIds(sql, fields);
      return withOrder(sql, table, fields, stored);
    },
    async present(row) {
      const [page] = await withAttachments(sql, [row]);
      return page;
    },
  });
}
