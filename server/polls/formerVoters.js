import { identityHash } from '../accounts/identityHash.js';

export const voterHash = (secret, user, pollId) => identityHash(secret, user, `vote ${pollId}`);

/** Call before an account is deleted, so that signing in again gives no second vote. */
export async function rememberVoter(sql, secret, user, now) {
  const votes = await sql`
    select poll_id from poll_votes join polls on polls.id = poll_id
    where user_id = ${user.id} and closes_at > ${now}
    for key share of polls`;
  for (const { pollId } of votes) {
    const formerVoter = { pollId, identityHash: voterHash(secret, user, pollId) };
    await sql`insert into former_voters ${sql(formerVoter)}`;
  }
}

/** Those of `pollIds` in which this person voted from an account that they have since deleted. */
export async function findFormerVotes(sql, secret, user, pollIds) {
  if (pollIds.length === 0) return [];
  const hashes = pollIds.map((pollId) => voterHash(secret, user, pollId));
  const rows = await sql`select poll_id from former_voters where identity_hash in ${sql(hashes)}`;
  return rows.map(({ pollId }) => pollId);
}
