import { townHallSchema } from '../../rules/townHall.js';
import { editBody, editConflict, parseEdited } from '../editing/edits.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { findTownHall, updateTownHall } from './queries.js';

export async function townHallRoutes(app) {
  const { sql, changes } = app;

  app.get(
    '/town-hall',
    sharedAnswer(app, 'town-hall', () => findTownHall(sql)),
  );

  app.get('/staff/town-hall', () => findTownHall(sql));

  app.patch('/staff/town-hall', { schema: { body: editBody } }, async ({ body }) => {
    const values = parseEdited(townHallSchema, await findTownHall(sql), body);
    const card = await updateTownHall(sql, body.version, values);
    if (!card) throw editConflict();
    changes.announce('town-hall');
    return card;
  });
}
