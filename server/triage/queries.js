import { newestFirst } from '../http/paging.js';
import { authorColumn } from '../submissions.js';

const MAX_PINS = 300;
const MAX_DUPLICATES = 10;
const DUPLICATE_METRES = 50;
const METRES_PER_DEGREE = 111_195;

const reportsWithAuthor = (sql) => sql`select *, ${authorColumn(sql)} from reports`;

function hasStatus(sql, status) {
  if (status === 'open') return sql`is_open`;
  return status ? sql`status = ${status}` : sql`true`;
}

const matches = (sql, { status, category, number }) => sql`
  ${hasStatus(sql, status)}
  ${category ? sql`and category = ${category}` : sql``}
  ${number === null ? sql`` : sql`and number = ${number}::bigint`}`;

export function pageInbox(sql, { cursor, ...filters }) {
  const query = sql`${reportsWithAuthor(sql)} where ${matches(sql, filters)}`;
  return newestFirst(sql, query, 'createdAt', cursor);
}

export const listPins = (sql, filters) => sql`
  select id, number, category, status, lat, lng from reports
  where ${matches(sql, filters)} and not approximate
  order by created_at desc, id desc limit ${MAX_PINS}`;

export async function countReports(sql, filters) {
  const [{ count }] = await sql`select count(*) from reports where ${matches(sql, filters)}`;
  return count;
}

export const listForExport = (sql, filters, { afterNumber, limit }) => sql`
  select *, ${authorColumn(sql)},
    (select resolved_at from report_resolutions where report_id = reports.id)
  from reports where ${matches(sql, filters)} and number > ${afterNumber}
  order by number limit ${limit}`;

export async function findReportWithAuthor(sql, id) {
  const [report] = await sql`${reportsWithAuthor(sql)} where id = ${id}`;
  return report;
}

/** Says whether the report is new. A draft that is already there takes these values instead. */
export async function savePhonedIn(sql, values, now) {
  const { count } = await sql`
    insert into reports ${sql({ ...values, phonedIn: true, createdAt: now, updatedAt: now })}
    on conflict do nothing`;
  if (count > 0) return true;
  await sql`update reports set ${sql(values)} where phoned_in and draft_id = ${values.draftId}`;
  return false;
}

export async function findPhonedIn(sql, draftId) {
  const [report] = await sql`${reportsWithAuthor(sql)} where phoned_in and draft_id = ${draftId}`;
  return report;
}

/** Open reports of the same category close by, nearest first. Over 50 m the earth is flat. */
export async function listDuplicates(sql, { id, category, lat, lng, approximate }) {
  if (approximate) return [];
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const latReach = DUPLICATE_METRES / METRES_PER_DEGREE;
  const lngReach = DUPLICATE_METRES / metresPerDegreeEast;
  return sql`
    select id, number, description, status, round(distance) as metres
    from reports, sqrt(
      ((lat - ${lat}) * ${METRES_PER_DEGREE}) ^ 2 + ((lng - ${lng}) * ${metresPerDegreeEast}) ^ 2
    ) as distance
    where is_open and category = ${category} and not approximate and id <> ${id}
      and lat between ${lat - latReach} and ${lat + latReach}
      and lng between ${lng - lngReach} and ${lng + lngReach}
      and distance <= ${DUPLICATE_METRES}
    order by distance, number limit ${MAX_DUPLICATES}`;
}

export async function findUpdate(sql, reportId, id) {
  const [update] = await sql`
    select status, message from report_updates where id = ${id} and report_id = ${reportId}`;
  return update;
}

const notesOf = (sql, reportId) => sql`
  select id, text, (select display_name from users where users.id = staff_id) as staff_name, created_at
  from report_notes where report_id = ${reportId}`;

export const listNotes = (sql, reportId) => sql`${notesOf(sql, reportId)} order by created_at, id`;

export async function findNote(sql, reportId, id) {
  const [note] = await sql`${notesOf(sql, reportId)} and id = ${id}`;
  return note;
}

export const insertNote = (sql, values, now) =>
  sql`insert into report_notes ${sql({ ...values, createdAt: now })}`;

export const correctNote = (sql, id, text) =>
  sql`update report_notes set text = ${text} where id = ${id}`;

/** Gives an update a new id, so that the next one can take its draft's. */
export const releaseUpdateId = (sql, id) =>
  sql`update report_updates set id = gen_random_uuid() where id = ${id}`;

export async function deleteNote(sql, reportId, id) {
  const [note] = await sql`
    delete from report_notes where id = ${id} and report_id = ${reportId} returning id`;
  return note;
}

export const listSavedReplies = (sql) => sql`select * from saved_replies order by text`;
