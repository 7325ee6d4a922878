import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';

export const alertDraft = (fields) => ({
  draftId: randomUUID(),
  topic: 'general',
  title: 'Storm tonight',
  body: 'Bring your bins in.',
  expiresAt: addHours(new Date(), 6).toISOString(),
  sendPush: true,
  ...fields,
});

/** Guests' phones, more of them than registering one by one would allow. */
export function addPhones(sql, platform, count) {
  return sql`
    insert into devices (push_token, platform, topics, last_seen)
    select encode(sha256(uuid_send(gen_random_uuid())), 'hex'), ${platform}, '{general}', now()
    from generate_series(1, ${count}::integer)`;
}
