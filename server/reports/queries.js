import { newestFirst } from '../http/paging.js';

export const pageOwnReports = (sql, user, cursor) =>
  newestFirst(sql, sql`select * from reports where user_id = ${user.id}`, 'createdAt', cursor);

export async function insertReport(sql, values, now) {
  const [report] = await sql`
    insert into reports ${sql({ ...values, createdAt: now, updatedAt: now })} returning *`;
  return report;
}

export async function updateReport(sql, id, values) {
  const [report] = await sql`update reports set ${sql(values)} where id = ${id} returning *`;
  return report;
}

/** Adds a step to a report's history, and gives the report with that step's status. */
export async function recordUpdate(sql, update, now) {
  await sql`insert into report_updates ${sql({ ...update, createdAt: now })}`;
  return updateReport(sql, update.reportId, { status: update.status, updatedAt: now });
}

export const listUpdates = (sql, reportIds) => sql`
  select id, report_id, status, message, created_at from report_updates
  where report_id = any(${reportIds}::uuid[]) order by position`;

export const listPhotos = (sql, reportIds) => sql`
  select id, report_id from report_photos
  where report_id = any(${reportIds}::uuid[]) order by position`;

export async function insertPhotos(sql, reportId, pictures) {
  for (const { jpeg, thumbnail } of pictures) {
    await sql`insert into report_photos ${sql({ reportId, jpeg, thumbnail })}`;
  }
}

export const deletePhotosExcept = (sql, reportId, keptIds) => sql`
  delete from report_photos where report_id = ${reportId} and id <> all(${keptIds}::uuid[])`;

/** `size` is `jpeg` or `thumbnail`. Gives nothing unless `user` is the author or staff. */
export async function findPhotoBytes(sql, user, { id, photoId }, size) {
  const [photo] = await sql`
    select ${sql(size)} as bytes from report_photos join reports on reports.id = report_id
    where report_photos.id = ${photoId} and report_id = ${id}
      and (user_id = ${user.id} or ${user.role === 'staff'})`;
  return photo?.bytes;
}
