import { presentUser } from '../accounts/presentUser.js';
import { presentReports } from '../reports/presentReports.js';

const listVotes = (sql, id) => sql`
  select question, created_at, array(
    select label from unnest(polls.option_ids, option_labels) as options (id, label)
    where options.id = any(poll_votes.option_ids)
  ) as choices
  from poll_votes join polls on polls.id = poll_id
  where user_id = ${id} order by created_at`;

/** What was done and when, without the words: they are about other people's reports. */
const listStaffActions = (sql, id) => sql`
  select 'news' as kind, created_at from news where author_id = ${id}
  union all select 'reportUpdate', created_at from report_updates where staff_id = ${id}
  union all select 'reportNote', created_at from report_notes where staff_id = ${id}
  order by created_at`;

/** All that is held about `user`, but for tokens that would sign someone in as them. */
export async function exportData(sql, user, now) {
  const { id, providerSubject } = user;
  const reports = await sql`select * from reports where user_id = ${id} order by created_at`;
  return {
    exportedAt: now,
    account: { ...presentUser(user), providerSubject },
    sessions: await sql`
      select last_used_at from sessions where user_id = ${id} order by last_used_at`,
    devices: await sql`
      select push_token, platform, topics, language, last_seen from devices
      where user_id = ${id} order by last_seen`,
    reports: await presentReports(sql, reports),
    ideas: await sql`
      select id, title, text, theme, status, staff_reply, created_at from ideas
      where user_id = ${id} order by created_at`,
    votes: await listVotes(sql, id),
    searches: await sql`
      select query, section, result_count, created_at from search_logs
      where user_id = ${id} order by created_at`,
    staffActions: await listStaffActions(sql, id),
  };
}
