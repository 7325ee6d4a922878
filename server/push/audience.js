import { followedTopics } from '../devices/queries.js';

/**
 * The condition on `devices` that picks a push's phones. It is asked again just before sending,
 * since by then a phone may have signed out, or its user may have left the staff.
 */
export function audienceOf(sql, { kind, id, topic }) {
  if (kind === 'alert') return sql`${topic} = any(${followedTopics(sql)})`;
  const users = {
    report: sql`select user_id from reports where id = ${id}`,
    idea: sql`select user_id from ideas where id = ${id}`,
    staffReport: sql`select id from users where role = 'staff'`,
  };
  return sql`session_hash is not null and user_id in (${users[kind]})`;
}
