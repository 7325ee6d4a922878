import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { id, optional } from '../../rules/fields.js';
import {
  noteSchema,
  REPORT_CATEGORIES,
  REPORT_STATUSES,
  reportUpdateSchema,
  savedReplySchema,
} from '../../rules/reports.js';
import { z } from '../../rules/zod.js';
import { addEditingRoutes } from '../editing/routes.js';
import { orNotFound } from '../http/errors.js';
import { cursor } from '../http/paging.js';
import { byId, idParams } from '../http/params.js';
import { toReportRow } from '../reports/toReportRow.js';
import { draftBody } from '../submissions.js';
import { LANGUAGES } from '../texts.js';
import { presentDetail, presentInbox } from './presentToStaff.js';
import {
  countReports,
  deleteNote,
  findPhonedIn,
  findReportWithAuthor,
  savePhonedIn,
  listPins,
  listSavedReplies,
  pageInbox,
} from './queries.js';
import { reportsCsv } from './reportsCsv.js';
import { addNote, addUpdate } from './staffActions.js';

const filters = z.object({
  status: optional(z.enum([...REPORT_STATUSES, 'open'])),
  category: optional(z.enum(REPORT_CATEGORIES)),
  number: optional(z.coerce.number().int()),
});
const inboxQuery = filters.extend({ cursor });
const csvQuery = filters.extend({ language: optional(z.enum(LANGUAGES)) });
const noteParams = idParams.extend({ noteId: id });
const addition = { schema: { params: idParams, body: z.looseObject({ draftId: optional(id) }) } };

export async function triageRoutes(app) {
  const { sql, now, changes } = app;

  const readDetail = async ({ params }) =>
    presentDetail(sql, orNotFound(await findReportWithAuthor(sql, params.id)));

  app.get('/staff/reports', { schema: { querystring: inboxQuery } }, async ({ query }) => {
    const { items, nextCursor } = await pageInbox(sql, query);
    return { items: await presentInbox(sql, items), nextCursor };
  });

  app.get('/staff/reports/map', { schema: { querystring: filters } }, async ({ query }) => {
    const [items, total] = await Promise.all([listPins(sql, query), countReports(sql, query)]);
    return { items, total };
  });

  app.get('/staff/reports.csv', { schema: { querystring: csvQuery } }, async ({ query }, reply) => {
    reply.type('text/csv; charset=utf-8');
    reply.header('content-disposition', 'attachment; filename="reports.csv"');
    return Readable.from(reportsCsv(sql, query), { objectMode: false });
  });

  app.get('/staff/reports/:id', byId, readDetail);

  app.post('/staff/reports', { schema: { body: draftBody } }, async ({ body }, reply) => {
    const { draftId } = body;
    const isNew = await savePhonedIn(sql, { ...toReportRow(body), draftId }, now());
    changes.announce('reports');
    reply.code(isNew ? 201 : 200);
    return presentDetail(sql, await findPhonedIn(sql, draftId));
  });

  app.post('/staff/reports/:id/updates', addition, async (request, reply) => {
    const update = reportUpdateSchema.parse(request.body);
    const { isNew } = await addUpdate(request, request.body.draftId ?? randomUUID(), update);
    changes.announce('reports');
    reply.code(isNew ? 201 : 200);
    return readDetail(request);
  });

  app.post('/staff/reports/:id/notes', addition, async (request, reply) => {
    const fields = noteSchema.parse(request.body);
    const { isNew, note } = await addNote(request, request.body.draftId ?? randomUUID(), fields);
    changes.announce('reports');
    reply.code(isNew ? 201 : 200);
    return note;
  });

  app.delete(
    '/staff/reports/:id/notes/:noteId',
    { schema: { params: noteParams } },
    async ({ params }, reply) => {
      orNotFound(await deleteNote(sql, params.id, params.noteId));
      changes.announce('reports');
      reply.code(204);
    },
  );

  app.get('/staff/replies', async () => ({ items: await listSavedReplies(sql) }));
  addEditingRoutes(app, { kind: 'replies', table: 'saved_replies', schema: savedReplySchema });
}
