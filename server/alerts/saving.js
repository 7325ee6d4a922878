import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { countPhonesByTopic } from '../devices/queries.js';
import { editConflict } from '../editing/edits.js';
import { insertRow, updateRow } from '../editing/queries.js';
import { invalid } from '../http/errors.js';
import { cancelPush } from '../push/deliveries.js';
import { queuePush } from '../push/queue.js';
import { lockDraft } from './queries.js';

// Without `sendPush`: an edit never pushes.
function editableFields({ topic, title, body, expiresAt }) {
  return { topic, title, body, expiresAt: new Date(expiresAt) };
}

function checkExpiry(expiresAt, now) {
  if (new Date(expiresAt) <= now) throw invalid({ expiresAt: 'inThePast' });
}

async function createAlert(app, sql, fields, draftHash) {
  const { topic, sendPush, expiresAt } = fields;
  checkExpiry(expiresAt, app.now());
  const id = randomUUID();
  const recipientCount = sendPush ? (await countPhonesByTopic(sql))[topic] : 0;
  await insertRow(sql, 'alerts', id, { ...fields, draftHash, recipientCount, sentAt: app.now() });
  if (sendPush) await queuePush(app, sql, { pushId: id, kind: 'alert', id, topic });
  return id;
}

export async function editAlert(sql, stored, fields, now) {
  const values = editableFields(fields);
  if (!isDeepStrictEqual(values.expiresAt, stored.expiresAt)) checkExpiry(values.expiresAt, now);
  // An ended alert that is given a new expiry must not take up its push again.
  if (stored.expiresAt <= now) await cancelPush(sql, stored.id);
  if (!(await updateRow(sql, 'alerts', stored, values))) throw editConflict();
}

const saysTheSame = (stored, fields) =>
  ['topic', 'title', 'body'].every((name) => stored[name] === fields[name]);

/**
 * Makes the draft's alert. A draft that was sent before corrects its alert while that is active.
 * Once it has ended, a late repeat changes nothing, and a draft written over is a new alert.
 */
export function sendDraft(app, draftHash, fields) {
  return app.sql.begin(async (sql) => {
    const stored = await lockDraft(sql, draftHash);
    const isActive = stored?.expiresAt > app.now();
    if (isActive && !isDeepStrictEqual(editableFields(fields), editableFields(stored))) {
      await editAlert(sql, stored, fields, app.now());
    }
    if (isActive || (stored && saysTheSame(stored, fields))) return { id: stored.id, isNew: false };

    if (stored) await updateRow(sql, 'alerts', stored, { draftHash: null });
    return { id: await createAlert(app, sql, fields, draftHash), isNew: true };
  });
}
