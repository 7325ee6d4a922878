import { newestFirst } from '../http/paging.js';

export const isVisibleNews = (sql, now) => sql`status = 'published' and published_at <= ${now}`;

const visibleNews = (sql, now) => sql`select * from news where ${isVisibleNews(sql, now)}`;

export const pageVisibleNews = (sql, now, cursor) =>
  newestFirst(sql, visibleNews(sql, now), 'publishedAt', cursor);

export async function findVisibleNews(sql, now, id) {
  const [item] = await sql`${visibleNews(sql, now)} and id = ${id}`;
  return item;
}

export function pageAllNews(sql, now, cursor) {
  const query = sql`
    select *, status = 'published' and published_at > ${now} as is_scheduled from news where true`;
  return newestFirst(sql, query, 'createdAt', cursor);
}
