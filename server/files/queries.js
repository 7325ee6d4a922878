import { isVisibleNews } from '../news/queries.js';

const DETAILS = ['id', 'kind', 'name', 'size', 'thumbnailSize'];

export async function insertFile(sql, file) {
  const [stored] = await sql`insert into files ${sql(file)} returning ${sql(DETAILS)}`;
  return stored;
}

export async function findFilesById(sql, ids) {
  if (ids.length === 0) return new Map();
  const files = await sql`select ${sql(DETAILS)} from files where id = any(${ids}::uuid[])`;
  return new Map(files.map((file) => [file.id, file]));
}

/** Whether a page uses the file, or a news item that meets `newsCondition`. */
const isUsed = (sql, newsCondition) => sql`(
  exists (select from news where image_id = files.id and ${newsCondition})
  or exists (select from news where attachment_ids @> array[files.id] and ${newsCondition})
  or exists (select from info_pages where attachment_ids @> array[files.id])
)`;

export async function findFile(sql, id, now) {
  const [file] = await sql`
    select ${sql(DETAILS)}, ${isUsed(sql, isVisibleNews(sql, now))} as is_public
    from files where id = ${id}`;
  return file;
}

export async function readSlice(sql, { id, column, start, length }) {
  const [file] = await sql`
    select substr(${sql(column)}, ${start + 1}, ${length}) as slice from files where id = ${id}`;
  return file?.slice;
}

export const markUsedFiles = (sql, now) =>
  sql`update files set last_used_at = ${now} where ${isUsed(sql, sql`true`)}`;

export const deleteFilesUnusedSince = (sql, instant) =>
  sql`delete from files where last_used_at < ${instant} and not ${isUsed(sql, sql`true`)}`;
