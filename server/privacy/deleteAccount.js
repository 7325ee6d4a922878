import { queueAppleRevocation } from '../accounts/appleTokens.js';
import { rememberVoter } from '../polls/formerVoters.js';

async function deletePersonalRows(sql, id) {
  await sql`delete from devices where user_id = ${id}`;
  await sql`delete from sessions where user_id = ${id}`;
  await sql`delete from search_logs where user_id = ${id}`;
}

async function anonymiseWhatStays(sql, id) {
  await sql`
    update reports set user_id = null, draft_id = null, contact_phone = null where user_id = ${id}`;
  await sql`update ideas set user_id = null, draft_id = null where user_id = ${id}`;
  await sql`update poll_votes set user_id = null where user_id = ${id}`;
  await sql`update report_updates set staff_id = null where staff_id = ${id}`;
  await sql`update report_notes set staff_id = null where staff_id = ${id}`;
  await sql`update news set author_id = null where author_id = ${id}`;
}

/** Names what is kept, so that a column added later is cleared too. */
function clearProfile(sql, user, now) {
  const { id, createdAt, ...profile } = user;
  const cleared = Object.fromEntries(Object.keys(profile).map((column) => [column, null]));
  return sql`update users set ${sql({ ...cleared, deletedAt: now })} where id = ${id}`;
}

export function deleteAccount({ sql: database, boss, settings, now }, id) {
  return database.begin(async (sql) => {
    // Waits for this person's writes under way. Later ones wait in turn, and find the account gone.
    const [user] = await sql`
      select * from users where id = ${id} and deleted_at is null for update`;
    if (!user) return;

    await rememberVoter(sql, settings.secret, user, now());
    if (user.encryptedAppleToken) await queueAppleRevocation(boss, sql, user.encryptedAppleToken);
    await deletePersonalRows(sql, id);
    await anonymiseWhatStays(sql, id);
    await clearProfile(sql, user, now());
  });
}
