import { addDays } from '../../../rules/days.js';
import { villageDay } from '../../../server/villageTime.js';
import { atTime } from './calendar.js';
import { POLLS } from './content/polls.js';

export async function addPolls({ sql, now }, { staff, neighbours }) {
  const onDay = (count) => atTime(addDays(villageDay(now()), count), '18:00');

  for (const { labels, votes, opensOnDay, closesOnDay, ...fields } of POLLS) {
    // Even a closed poll starts open, to take its votes.
    const { id, options } = await staff.post('/staff/polls', {
      ...fields,
      options: labels.map((label) => ({ label })),
      closesAt: onDay(1),
    });
    for (const [voter, positions] of votes.entries()) {
      const optionIds = positions.map((position) => options[position].id);
      await neighbours[voter].post(`/polls/${id}/votes`, { optionIds });
    }

    const dates = { opensAt: onDay(opensOnDay), closesAt: onDay(closesOnDay) };
    await sql`update polls set ${sql(dates)} where id = ${id}`;
    await sql`update poll_votes set created_at = ${dates.opensAt} where poll_id = ${id}`;
  }
}
