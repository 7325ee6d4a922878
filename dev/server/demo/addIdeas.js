import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { NEIGHBOUR_IDEAS, RESIDENT_IDEA } from './content/ideas.js';

export async function addIdeas({ sql, now }, { staff, resident, neighbours }) {
  async function addIdea(author, { daysAgo, answer, ...fields }) {
    const { id } = await author.post('/ideas', { ...fields, draftId: randomUUID() });
    if (answer) await staff.patch(`/staff/ideas/${id}`, answer);
    await sql`update ideas set created_at = ${subDays(now(), daysAgo)} where id = ${id}`;
  }

  await addIdea(resident, RESIDENT_IDEA);
  for (const [index, idea] of NEIGHBOUR_IDEAS.entries()) await addIdea(neighbours[index], idea);
}
