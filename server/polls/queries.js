import { findFormerVotes } from './formerVoters.js';

/** Polls with their tallies and the vote of `user`, who is null for a guest. */
async function selectPolls(sql, { user, secret, now }, clauses) {
  const polls = await sql`
    select polls.*, tallies, mine.option_ids as my_option_ids
    from polls join tallies_by_poll using (id)
    left join poll_votes as mine on mine.poll_id = polls.id and mine.user_id = ${user?.id ?? null}
    ${clauses}`;
  const unansweredIds = polls
    .filter(({ myOptionIds, closesAt }) => !myOptionIds && closesAt > now)
    .map(({ id }) => id);
  const formerVotes = user ? await findFormerVotes(sql, secret, user, unansweredIds) : [];
  return polls.map((poll) => ({
    ...poll,
    hasVoted: poll.myOptionIds !== null || formerVotes.includes(poll.id),
  }));
}

export async function findPoll(sql, viewer, id) {
  const [poll] = await selectPolls(sql, viewer, sql`where id = ${id}`);
  return poll;
}

/** Those that have yet to close, the soonest first. Then the closed ones, the latest first. */
const listOrder = (sql, now) => sql`
  order by case when closes_at > ${now} then closes_at end nulls last, closes_at desc, id`;

export const listAllPolls = (sql, viewer) => selectPolls(sql, viewer, listOrder(sql, viewer.now));

export const listStartedPolls = (sql, viewer) =>
  selectPolls(sql, viewer, sql`where opens_at <= ${viewer.now} ${listOrder(sql, viewer.now)}`);

/** Waits for the votes under way and holds off new ones, until the transaction `sql` ends. */
export async function lockPoll(sql, viewer, id) {
  await sql`select from polls where id = ${id} for update`;
  // A statement of its own, which sees the votes that the first one waited for.
  return findPoll(sql, viewer, id);
}

/** Gives false when a poll with that id exists. */
export async function insertPoll(sql, row) {
  const { count } = await sql`insert into polls ${sql(row)} on conflict (id) do nothing`;
  return count === 1;
}
