import { newestFirst } from '../http/paging.js';

export const listActiveAlerts = (sql, now) =>
  sql`select * from alerts where expires_at > ${now} order by sent_at desc, id desc`;

const staffAlerts = (sql, now) => sql`
  select *, (
    select count(*) from deliveries where push_id = alerts.id and expires_at > ${now}
  ) as pending_count
  from alerts where true`;

export const pageStaffAlerts = (sql, now, cursor) =>
  newestFirst(sql, staffAlerts(sql, now), 'sentAt', cursor);

export async function findStaffAlert(sql, now, id) {
  const [alert] = await sql`${staffAlerts(sql, now)} and id = ${id}`;
  return alert;
}

/** Holds the draft until the transaction ends, so that two sends of it at once make one alert. */
export async function lockDraft(sql, draftHash) {
  await sql`select pg_advisory_xact_lock(${draftHash.readInt32BE()})`;
  const [alert] = await sql`select * from alerts where draft_hash = ${draftHash}`;
  return alert;
}

export function endAlert(sql, id, now) {
  return sql`
    update alerts set expires_at = ${now}, version = version + 1
    where id = ${id} and expires_at > ${now}`;
}

export const countAccepted = (sql, id, count) =>
  sql`update alerts set accepted_count = accepted_count + ${count} where id = ${id}`;
