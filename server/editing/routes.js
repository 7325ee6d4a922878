import { randomUUID } from 'node:crypto';
import { id, optional } from '../../rules/fields.js';
import { z } from '../../rules/zod.js';
import { orNotFound } from '../http/errors.js';
import { byId, idParams } from '../http/params.js';
import { editBody, editConflict, parseEdited } from './edits.js';
import { deleteRow, findRow, insertRow, reorderRows, updateRow } from './queries.js';

const newItemBody = z.looseObject({ draftId: optional(id) });
const orderBody = z.object({ ids: z.array(id).max(1000) });

/**
 * Adds the routes with which staff create, read, edit and delete one kind of content.
 *
 * - `toRow(fields, { stored, user })` gives the columns to store. `stored` is unset for a new item.
 * - `present(row)` gives the item as the API shows it.
 */
export function addEditingRoutes(app, options) {
  const { kind, table, schema, toRow = (fields) => fields, present = (row) => row } = options;
  const { sql, changes } = app;
  const itemUrl = `/staff/${kind}/:id`;

  app.get(itemUrl, byId, async ({ params }) =>
    present(orNotFound(await findRow(sql, table, params.id))),
  );

  // The draft's id becomes the item's, so saving again after a lost answer makes no second item.
  app.post(`/staff/${kind}`, { schema: { body: newItemBody } }, async ({ body, user }, reply) => {
    const values = await toRow(schema.parse(body), { user });
    const row = await insertRow(sql, table, body.draftId ?? randomUUID(), values);
    changes.announce(kind);
    reply.code(row.version === 1 ? 201 : 200);
    return present(row);
  });

  app.patch(itemUrl, { schema: { params: idParams, body: editBody } }, async (request) => {
    const { params, body, user } = request;
    const stored = orNotFound(await findRow(sql, table, params.id));
    const values = await toRow(parseEdited(schema, stored, body), { stored, user });
    const row = await updateRow(sql, table, { id: params.id, version: body.version }, values);
    if (!row) throw editConflict();
    changes.announce(kind);
    return present(row);
  });

  addDeleteRoute(app, { kind, table });
}

export function addDeleteRoute(app, { kind, table }) {
  app.delete(`/staff/${kind}/:id`, byId, async ({ params }, reply) => {
    orNotFound(await deleteRow(app.sql, table, params.id));
    app.changes.announce(kind);
    reply.code(204);
  });
}

export function addReorderRoute(app, { kind, table }) {
  app.put(`/staff/${kind}/order`, { schema: { body: orderBody } }, async ({ body }, reply) => {
    await reorderRows(app.sql, table, body.ids);
    app.changes.announce(kind);
    reply.code(204);
  });
}
