import { newestFirst } from '../http/paging.js';
import { authorColumn } from '../submissions.js';

const ideasWithAuthor = (sql) => sql`select *, ${authorColumn(sql)} from ideas`;

export const pageOwnIdeas = (sql, user, cursor) =>
  newestFirst(sql, sql`select * from ideas where user_id = ${user.id}`, 'createdAt', cursor);

export function pageIdeaInbox(sql, { status, cursor }) {
  const matches = status ? sql`status = ${status}` : sql`true`;
  return newestFirst(sql, sql`${ideasWithAuthor(sql)} where ${matches}`, 'createdAt', cursor);
}

export async function findIdeaWithAuthor(sql, id) {
  const [idea] = await sql`${ideasWithAuthor(sql)} where id = ${id}`;
  return idea;
}

export async function insertIdea(sql, values, now) {
  const [idea] = await sql`insert into ideas ${sql({ ...values, createdAt: now })} returning *`;
  return idea;
}

export async function updateIdea(sql, id, values) {
  const [idea] = await sql`
    update ideas set ${sql(values)}, version = version + 1 where id = ${id} returning *`;
  return idea;
}
