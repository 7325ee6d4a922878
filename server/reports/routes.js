import { id } from '../../rules/fields.js';
import { z } from '../../rules/zod.js';
import { orNotFound } from '../http/errors.js';
import { requireUser } from '../http/guards.js';
import { pageQuery } from '../http/paging.js';
import { byId, idParams } from '../http/params.js';
import { acceptUploads } from '../http/upload.js';
import { findOwnRow } from '../submissions.js';
import { deleteReport, editReport, submitReport, withdrawReport } from './authorActions.js';
import { presentReport, presentReports } from './presentReports.js';
import { findPhotoBytes, pageOwnReports } from './queries.js';
import { withReportForm } from './withReportForm.js';

const byPhotoId = { schema: { params: idParams.extend({ photoId: id }) } };
const withdrawal = z.object({ status: z.literal('withdrawn').optional() });

export async function reportRoutes(app) {
  const { sql, changes } = app;
  await acceptUploads(app);
  app.addHook('onRequest', requireUser);

  app.get('/me/reports', { schema: { querystring: pageQuery } }, async ({ user, query }) => {
    const { items, nextCursor } = await pageOwnReports(sql, user, query.cursor);
    return { items: await presentReports(sql, items), nextCursor };
  });

  app.get('/reports/:id', byId, async ({ user, params }) =>
    presentReport(sql, orNotFound(await findOwnRow(sql, 'reports', user, params.id))),
  );

  app.post('/reports', async (request, reply) => {
    const report = await withReportForm(request, (form) => submitReport(request, reply, form));
    changes.announce('reports');
    return presentReport(sql, report);
  });

  app.patch('/reports/:id', byId, async (request) => {
    const report = await withReportForm(request, (form) => {
      const { status } = withdrawal.parse(form.fields);
      return status ? withdrawReport(request) : editReport(request, form);
    });
    changes.announce('reports');
    return presentReport(sql, report);
  });

  app.delete('/reports/:id', byId, async (request, reply) => {
    await deleteReport(request);
    changes.announce('reports');
    reply.code(204);
  });

  const sendPhoto = (size) => async (request, reply) => {
    const bytes = orNotFound(await findPhotoBytes(sql, request.user, request.params, size));
    reply.type('image/jpeg');
    return bytes;
  };
  app.get('/reports/:id/photos/:photoId', byPhotoId, sendPhoto('jpeg'));
  app.get('/reports/:id/photos/:photoId/thumbnail', byPhotoId, sendPhoto('thumbnail'));
}
