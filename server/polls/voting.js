import { lockAccount } from '../accounts/lockAccount.js';
import { conflict, invalid, orNotFound } from '../http/errors.js';
import { voterHash } from './formerVoters.js';
import { stateOf } from './presentPoll.js';
import { findPoll } from './queries.js';

export const TALLY_SHARDS = 32;

/**
 * Checks, stores and counts a vote in one statement, and gives nothing if it is refused.
 * Each connection counts in a shard of its own, so simultaneous votes do not wait for each other.
 */
async function insertVote(sql, { user, secret, now }, pollId, optionIds) {
  const [poll] = await sql`
    with accepting_poll as (
      select *, array(
        select (option_id = any(chosen))::integer from unnest(option_ids) as option_id
      ) as my_counts
      from polls, cast(${now} as timestamptz) as voted_at, cast(${optionIds} as uuid[]) as chosen
      where id = ${pollId} and opens_at <= voted_at and voted_at < closes_at
        and option_ids @> chosen and (multiple or cardinality(chosen) = 1)
        and exists (select from users where id = ${user.id} and deleted_at is null for key share)
        and not exists (
          select from former_voters where identity_hash = ${voterHash(secret, user, pollId)})
      for share
    ), vote as (
      insert into poll_votes (poll_id, user_id, option_ids, created_at)
      select id, ${user.id}, chosen, voted_at from accepting_poll
      on conflict (user_id, poll_id) do nothing
      returning poll_id
    ), counted as (
      insert into poll_tallies as tally (poll_id, shard, voters, counts)
      select id, pg_backend_pid() % ${TALLY_SHARDS}, 1, my_counts from accepting_poll, vote
      on conflict (poll_id, shard) do update set
        voters = tally.voters + 1,
        counts = array(select unnest(tally.counts) + unnest(excluded.counts))
    )
    select id, version, question, option_ids, option_labels, multiple, opens_at, closes_at,
      my_counts, tallies
    from accepting_poll join tallies_by_poll using (id), vote`;
  return poll;
}

function refusalOf(poll, optionIds, now) {
  if (poll.hasVoted) return conflict('already_voted', 'You have already voted in this poll.');
  if (stateOf(poll, now) !== 'open') return conflict('poll_not_open', 'This poll is not open.');
  if (!poll.multiple && optionIds.length > 1) return invalid({ optionIds: 'tooMany:1' });
  return invalid({ optionIds: 'invalid' });
}

/** Gives the poll with this vote counted. */
export async function castVote(sql, viewer, pollId, optionIds) {
  const poll = await insertVote(sql, viewer, pollId, optionIds);
  if (!poll) {
    await lockAccount(sql, viewer.user);
    throw refusalOf(orNotFound(await findPoll(sql, viewer, pollId)), optionIds, viewer.now);
  }
  // A statement does not read its own writes, so the tallies that it gives lack this vote.
  const tallies = [...poll.tallies, { voters: 1, counts: poll.myCounts }];
  return { ...poll, tallies, hasVoted: true, myOptionIds: optionIds };
}
