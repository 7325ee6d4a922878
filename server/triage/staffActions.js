import { nextStatuses } from '../../rules/reports.js';
import { lockAccount } from '../accounts/lockAccount.js';
import { conflict, orNotFound } from '../http/errors.js';
import { notifyAuthor } from '../push/personal.js';
import { recordUpdate } from '../reports/queries.js';
import { lockRow } from '../submissions.js';
import { correctNote, findNote, findUpdate, insertNote, releaseUpdateId } from './queries.js';

function withLockedReport({ server: app, user, params }, work) {
  return app.sql.begin(async (sql) => {
    await lockAccount(sql, user);
    return work(sql, orNotFound(await lockRow(sql, 'reports', params.id)));
  });
}

function statusAfter(report, update) {
  const status = update.status ?? report.status;
  const isReplyAlone = status === report.status && update.message !== null;
  if (isReplyAlone || nextStatuses(report.status).includes(status)) return status;
  throw conflict('bad_transition', `A report cannot go from ${report.status} to ${status}.`);
}

const repeats = (earlier, { status, message }) =>
  (status ?? earlier.status) === earlier.status && message === earlier.message;

/**
 * Changes a report's status, replies to its author, or both. A repeat under the same `id` adds
 * nothing. A correction is a further step, since the author may have read the first.
 */
export function addUpdate(request, id, update) {
  const { server: app, user } = request;
  return withLockedReport(request, async (sql, report) => {
    const earlier = await findUpdate(sql, report.id, id);
    if (earlier && repeats(earlier, update)) return { isNew: false };
    if (earlier) await releaseUpdateId(sql, id);
    const status = statusAfter(report, update);
    const values = { id, reportId: report.id, status, message: update.message, staffId: user.id };
    await recordUpdate(sql, values, app.now());
    await notifyAuthor(app, sql, { userId: report.userId, kind: 'report', id: report.id });
    return { isNew: true };
  });
}

/** Leaves `updatedAt` alone, since the author would see it move. An `id` seen before is edited. */
export function addNote(request, id, { text }) {
  const { server: app, user } = request;
  return withLockedReport(request, async (sql, report) => {
    const earlier = await findNote(sql, report.id, id);
    if (earlier) await correctNote(sql, id, text);
    else await insertNote(sql, { id, reportId: report.id, text, staffId: user.id }, app.now());
    return { isNew: !earlier, note: await findNote(sql, report.id, id) };
  });
}
