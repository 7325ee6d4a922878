import { requireUser } from '../http/guards.js';
import { deleteAccount } from './deleteAccount.js';
import { exportData } from './exportData.js';
import { startPurges } from './purge.js';

export async function privacyRoutes(app) {
  await startPurges(app);
  app.addHook('onRequest', requireUser);

  app.get('/me/export', ({ user }) => exportData(app.sql, user, app.now()));

  app.delete('/me', async ({ user }, reply) => {
    await deleteAccount(app, user.id);
    app.changes.announce('reports');
    app.changes.announce('ideas');
    reply.code(204);
  });
}
