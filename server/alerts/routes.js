import { findRow } from '../editing/queries.js';
import { orNotFound } from '../http/errors.js';
import { byId } from '../http/params.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { startPushWorkers } from '../push/worker.js';
import { presentAlert } from './presentAlert.js';
import { listActiveAlerts } from './queries.js';
import { addStaffAlertRoutes } from './staffRoutes.js';

export async function alertRoutes(app) {
  const { sql, now } = app;

  app.get(
    '/alerts/active',
    sharedAnswer(app, 'alerts', async () => {
      const alerts = await listActiveAlerts(sql, now());
      return { items: alerts.map(presentAlert) };
    }),
  );

  // An ended alert is served too: its notification may be tapped long after.
  app.get('/alerts/:id', byId, async ({ params }) =>
    presentAlert(orNotFound(await findRow(sql, 'alerts', params.id))),
  );

  addStaffAlertRoutes(app);
  await startPushWorkers(app);
}
