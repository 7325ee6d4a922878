import { DIRECTORY_TYPES } from '../../rules/directory.js';
import { village } from '../../rules/village.js';

export async function countWaiting(sql) {
  const [waiting] = await sql`
    select
      (select count(*) from reports where status = 'new') as new_reports,
      (select count(*) from reports where is_open) as open_reports,
      (select count(*) from ideas where status = 'submitted') as ideas`;
  return waiting;
}

export const countByMonthAndCategory = (sql, since) => sql`
  select to_char(created_at at time zone ${village.timeZone}, 'YYYY-MM') as month, category, count(*)
  from reports where created_at >= ${since}
  group by month, category`;

/** Null until a report has been resolved. */
export async function findMedianHoursToResolve(sql) {
  const [{ hours }] = await sql`
    select percentile_cont(0.5) within group (
      order by date_part('epoch', resolved_at - created_at)
    ) / 3600 as hours
    from report_resolutions join reports on reports.id = report_id`;
  return hours === null ? null : Number(hours.toFixed(1));
}

/** A search within one segment is left out: what it missed may well be in another. */
export const countEmptySearches = (sql) => sql`
  select query, count(*) from search_logs
  where result_count = 0 and section not in ${sql(DIRECTORY_TYPES)}
  group by query order by count desc, max(created_at) desc limit 1000`;
