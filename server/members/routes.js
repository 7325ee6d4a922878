import { memberSchema } from '../../rules/members.js';
import { ApiError, conflict, orNotFound } from '../http/errors.js';
import { byId } from '../http/params.js';
import { listStaff, lockStaff, setRole } from './queries.js';

export async function memberRoutes(app) {
  app.get('/staff/members', async () => ({ items: await listStaff(app.sql) }));

  app.post('/staff/members', { schema: { body: memberSchema } }, async ({ body }, reply) => {
    const member = await setRole(app.sql, body.code, 'staff');
    if (!member) throw new ApiError(404, 'unknown_code', 'No account has this code.');
    reply.code(201);
    return member;
  });

  app.delete('/staff/members/:id', byId, async ({ params }, reply) => {
    await app.sql.begin(async (sql) => {
      const staff = await lockStaff(sql);
      const { code } = orNotFound(staff.find(({ id }) => id === params.id));
      if (staff.length === 1) throw conflict('last_staff', 'Name another staff member first.');
      await setRole(sql, code, 'resident');
    });
    reply.code(204);
  });
}
