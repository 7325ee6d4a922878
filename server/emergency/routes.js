import { emergencyNumberSchema } from '../../rules/emergency.js';
import { forResidents } from '../editing/forResidents.js';
import { addEditingRoutes, addReorderRoute } from '../editing/routes.js';
import { withOrder } from '../editing/withOrder.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { listEmergencyNumbers } from './queries.js';

const kind = 'emergency';
const table = 'emergency_numbers';

export async function emergencyRoutes(app) {
  const { sql } = app;

  app.get(
    '/emergency',
    sharedAnswer(app, kind, async () => ({
      items: (await listEmergencyNumbers(sql)).map(forResidents),
    })),
  );

  app.get('/staff/emergency', async () => ({ items: await listEmergencyNumbers(sql) }));

  addReorderRoute(app, { kind, table });
  addEditingRoutes(app, {
    kind,
    table,
    schema: emergencyNumberSchema,
    toRow: (fields, { stored }) => withOrder(sql, table, fields, stored),
  });
}
