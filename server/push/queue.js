import { queueJob } from '../jobs.js';
import { addDeliveries } from './deliveries.js';

/** A queue for each platform, so that one service being down never holds up the other. */
export const queueOf = (platform) => `push-${platform}`;

/**
 * Queues `push` inside the transaction `sql`. It has a `pushId` of its own, and the `kind` and `id`
 * of what it is about. It becomes the job's data, which is kept for days: no token, user or text.
 */
export async function queuePush(app, sql, push) {
  for (const platform of Object.keys(app.push)) {
    const job = { ...push, platform };
    const phones = await addDeliveries(sql, job, app.now());
    if (phones > 0) await queueJob(app.boss, sql, queueOf(platform), job);
  }
}
