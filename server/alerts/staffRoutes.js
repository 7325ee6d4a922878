import { randomUUID } from 'node:crypto';
import { alertSchema } from '../../rules/alerts.js';
import { optional, text } from '../../rules/fields.js';
import { identityHash } from '../accounts/identityHash.js';
import { countPhonesByTopic } from '../devices/queries.js';
import { editBody, editConflict, parseEdited } from '../editing/edits.js';
import { findRow } from '../editing/queries.js';
import { addDeleteRoute } from '../editing/routes.js';
import { orNotFound } from '../http/errors.js';
import { pageQuery } from '../http/paging.js';
import { byId, idParams } from '../http/params.js';
import { presentStaffAlert } from './presentAlert.js';
import { endAlert, findStaffAlert, pageStaffAlerts } from './queries.js';
import { editAlert, sendDraft } from './saving.js';

const newAlertBody = alertSchema.extend({ draftId: optional(text(1, 100)) });

export function addStaffAlertRoutes(app) {
  const { sql, now, changes, push, settings } = app;
  const readAlert = async (id) =>
    presentStaffAlert(orNotFound(await findStaffAlert(sql, now(), id)));

  app.get('/staff/alerts', { schema: { querystring: pageQuery } }, async ({ query }) => {
    const { items, nextCursor } = await pageStaffAlerts(sql, now(), query.cursor);
    return { items: items.map(presentStaffAlert), nextCursor };
  });

  app.get('/staff/alerts/reach', async () => ({
    reach: await countPhonesByTopic(sql),
    pushEnabled: Object.keys(push).length > 0,
  }));

  app.get('/staff/alerts/:id', byId, ({ params }) => readAlert(params.id));

  app.post('/staff/alerts', { schema: { body: newAlertBody } }, async ({ body, user }, reply) => {
    const { draftId, ...fields } = body;
    // Hashed with its sender, a draft id is that user's alone while the alert names nobody.
    const draftHash = identityHash(settings.secret, user, `alert ${draftId ?? randomUUID()}`);
    const { id, isNew } = await sendDraft(app, draftHash, fields);
    changes.announce('alerts');
    reply.code(isNew ? 201 : 200);
    return readAlert(id);
  });

  app.patch(
    '/staff/alerts/:id',
    { schema: { params: idParams, body: editBody } },
    async ({ params, body }) => {
      const stored = orNotFound(await findRow(sql, 'alerts', params.id));
      if (stored.version !== body.version) throw editConflict();
      await editAlert(sql, stored, parseEdited(alertSchema, stored, body), now());
      changes.announce('alerts');
      return readAlert(params.id);
    },
  );

  app.post('/staff/alerts/:id/end', byId, async ({ params }) => {
    await endAlert(sql, params.id, now());
    changes.announce('alerts');
    return readAlert(params.id);
  });

  addDeleteRoute(app, { kind: 'alerts', table: 'alerts' });
}
