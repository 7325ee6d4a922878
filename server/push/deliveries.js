import { audienceOf } from './audience.js';

const ofJob = (sql, { pushId, platform }) => sql`push_id = ${pushId} and platform = ${platform}`;

/** Gives how many were added. A device that is locked is being deleted. */
export async function addDeliveries(sql, job, now) {
  const { count } = await sql`
    insert into deliveries (push_id, platform, device_id, due_at)
    select ${job.pushId}, platform, id, ${now} from devices
    where platform = ${job.platform} and ${audienceOf(sql, job)}
    for key share skip locked`;
  return count;
}

export async function dueDeliveryIds(sql, job, now) {
  const rows = await sql`
    select id from deliveries where ${ofJob(sql, job)} and due_at <= ${now} order by due_at`;
  return rows.map(({ id }) => id);
}

/** Those of the deliveries `ids` whose phone should still get the push. */
export function findRecipients(sql, job, ids) {
  return sql`
    select deliveries.id, attempts, device_id, push_token, language
    from deliveries join devices on devices.id = device_id
    where deliveries.id = any(${ids}::bigint[]) and ${audienceOf(sql, job)}`;
}

export function postponeDeliveries(sql, retries, now) {
  const ids = retries.map(({ id }) => id);
  const waits = retries.map(({ waitSeconds }) => waitSeconds);
  return sql`
    update deliveries
    set attempts = attempts + 1, due_at = ${now}::timestamptz + make_interval(secs => retry.wait)
    from unnest(${ids}::bigint[], ${waits}::float8[]) as retry (id, wait)
    where deliveries.id = retry.id`;
}

export const deleteDeliveries = (sql, ids) =>
  sql`delete from deliveries where id = any(${ids}::bigint[])`;

export const cancelPush = (sql, pushId) => sql`delete from deliveries where push_id = ${pushId}`;

/** Gives null when no delivery is left. */
export async function nextDueAt(sql, job) {
  const [{ min }] = await sql`select min(due_at) from deliveries where ${ofJob(sql, job)}`;
  return min;
}
