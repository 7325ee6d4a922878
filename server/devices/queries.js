import { TOPICS } from '../../rules/alerts.js';
import { updateUser } from '../accounts/queries.js';
import { sessionHashOf } from '../accounts/sessions.js';

const GUEST = { userId: null, sessionHash: null, topics: ['general'] };

/** The topics that a row of `devices` gets. Once its session has ended it is a guest's again. */
export const followedTopics = (sql) =>
  sql`case when session_hash is null then '{general}' else topics end`;

export async function countPhonesByTopic(sql) {
  const counts = await sql`
    select topic, count(*) from devices, unnest(${followedTopics(sql)}) as topic
    group by topic`.values();
  return Object.fromEntries([...TOPICS.map((topic) => [topic, 0]), ...counts]);
}

/** Locked, so that a sign-out or a change of topics at the same moment is not missed. */
async function lockOwner(sql, sessionToken) {
  const [owner] = await sql`
    select user_id, token_hash as session_hash, alert_topics as topics
    from users join sessions on users.id = user_id
    where token_hash = ${sessionHashOf(sessionToken)}
    for share`;
  return owner ?? GUEST;
}

/** A push token is one phone, so it belongs to whoever registered it last. */
export function registerDevice(sql, { pushToken, platform, language }, sessionToken, now) {
  return sql.begin(async (sql) => {
    const owner = sessionToken ? await lockOwner(sql, sessionToken) : GUEST;
    const values = { ...owner, platform, language, lastSeen: now };
    const [device] = await sql`
      insert into devices ${sql({ pushToken, ...values })}
      on conflict (push_token) do update set ${sql(values)}
      returning id, platform, topics, language, last_seen`;
    return device;
  });
}

export const unregisterDevice = (sql, pushToken) =>
  sql`delete from devices where push_token = ${pushToken}`;

export const deleteDevices = (sql, ids) => sql`delete from devices where id = any(${ids}::uuid[])`;

/** Gives the user, or nothing if the account has just been deleted. */
export function setTopics(sql, userId, topics) {
  return sql.begin(async (sql) => {
    const user = await updateUser(sql, userId, { alertTopics: topics });
    await sql`update devices set topics = ${topics} where user_id = ${userId}`;
    return user;
  });
}
