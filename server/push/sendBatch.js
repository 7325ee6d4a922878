import { countAccepted } from '../alerts/queries.js';
import { deleteDevices } from '../devices/queries.js';
import { backOffSeconds } from './backOff.js';
import { deleteDeliveries, findRecipients, postponeDeliveries } from './deliveries.js';
import { findMessage } from './messages.js';
import { unanswered } from './outcomes.js';

function record({ sql, now }, job, deliveryIds, sent) {
  const withResult = (result) => sent.filter(({ outcome }) => outcome.result === result);
  const acceptedCount = withResult('accepted').length;
  const goneDeviceIds = withResult('gone').map(({ recipient }) => recipient.deviceId);
  const retries = withResult('retry').map(({ recipient, outcome }) => ({
    id: recipient.id,
    waitSeconds: backOffSeconds(outcome.seconds, recipient.attempts),
  }));
  const retriedIds = new Set(retries.map(({ id }) => id));
  const finishedIds = deliveryIds.filter((id) => !retriedIds.has(id));

  return sql.begin(async (sql) => {
    if (goneDeviceIds.length > 0) await deleteDevices(sql, goneDeviceIds);
    if (retries.length > 0) await postponeDeliveries(sql, retries, now());
    await deleteDeliveries(sql, finishedIds);
    if (job.kind === 'alert') await countAccepted(sql, job.id, acceptedCount);
  });
}

/** Sends the deliveries that are still wanted, all at once, and gives their outcomes. */
export async function sendBatch(app, job, deliveryIds) {
  const channel = app.push[job.platform];
  const now = app.now();
  const messageIn = await findMessage(app.sql, job, now);
  const recipients = messageIn ? await findRecipients(app.sql, job, deliveryIds) : [];

  async function send(recipient) {
    const message = messageIn(recipient.language);
    const outcome = await channel.send(recipient.pushToken, message, now).catch(unanswered);
    return { recipient, outcome };
  }
  const sent = await Promise.all(recipients.map(send));
  await record(app, job, deliveryIds, sent);
  return sent.map(({ outcome }) => outcome);
}
