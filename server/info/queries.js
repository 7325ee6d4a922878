import { withAttachments } from '../files/present.js';

export const listInfoPages = async (sql) =>
  withAttachments(sql, await sql`select * from info_pages order by "order", id`);
