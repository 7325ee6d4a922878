import { requireUser } from '../http/guards.js';
import { deleteAccount } from './deleteAccount.js';
import { exportData } from './exportData.js';
import { schedulePurge } from './purge.js';

export async function privacyRoutes(app) {
  await schedulePurge(app);
  app.addHook('onRequest', requireUser);

  app.get('/me/export', ({ user }) => exportData(app.sql, user, app.now()));

  app.delete('/me', async ({ user }, reply) => {
    await deleteAccount(app, user.id);
    app.changes.announce('reports');
    app.changes.announce('ideas');
    reply.code(204);
  });
}
