import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { queuePush } from './queue.js';

const WORTH_SENDING_DAYS = 3;

function queuePersonalPush(app, sql, kind, id) {
  const expiresAt = addDays(app.now(), WORTH_SENDING_DAYS).toISOString();
  return queuePush(app, sql, { pushId: randomUUID(), kind, id, expiresAt });
}

/** Queues, inside the transaction `sql`, a push to the author of a `report` or an `idea`. */
export async function notifyAuthor(app, sql, { userId, kind, id }) {
  if (userId) await queuePersonalPush(app, sql, kind, id);
}

/** Queues, inside the transaction `sql`, a push to staff about a new report. */
export async function notifyStaff(app, sql, { reportId }) {
  await queuePersonalPush(app, sql, 'staffReport', reportId);
}
