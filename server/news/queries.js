import { newestFirst } from '../http/paging.js';

export const isVisibleNews = (sql, now) => sql`status = 'published' and published_at <= ${now}`;

const visibleNews = (sql, now) => sql`select * from news where ${isVisibleNews(sql, now)}`;

export const pageVisibleNews = (sql, now, cursor) =>
  newestFirst(sql, visibleNews(sql, now), 'publishedAt', cursor);

export async function findVisibleNews(sql, now, id) {
  const [item] = await sql`${visibleNews(sql, now)} and id = ${id}`;
  return item;
}

export const pageAllNews = (sql, cursor) =>
  newestFirst(sql, sql`select * from news where true`, 'createdAt', cursor);
