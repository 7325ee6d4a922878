import { sub } from 'date-fns/sub';
import { SESSION_IDLE_DAYS } from '../accounts/sessions.js';
import { startRecurringJob } from '../jobs.js';
import { QUOTA_HOURS } from '../quota.js';

export const PURGE_QUEUE = 'purge-expired';
const EVERY_HOUR = '0 * * * *';
const SEARCH_LOG_DAYS = 90;
const DEVICE_IDLE_DAYS = 365;

export async function purgeExpired(sql, now) {
  const ago = (duration) => sub(now, duration);
  await sql`delete from search_logs where created_at <= ${ago({ days: SEARCH_LOG_DAYS })}`;
  await sql`delete from sessions where last_used_at <= ${ago({ days: SESSION_IDLE_DAYS })}`;
  await sql`delete from devices where last_seen <= ${ago({ days: DEVICE_IDLE_DAYS })}`;
  await sql`delete from quota_uses where used_at <= ${ago({ hours: QUOTA_HOURS })}`;
  await sql`delete from former_voters using polls where polls.id = poll_id and closes_at <= ${now}`;
}

export const schedulePurge = (app) =>
  startRecurringJob(app, PURGE_QUEUE, EVERY_HOUR, () => purgeExpired(app.sql, app.now()));
