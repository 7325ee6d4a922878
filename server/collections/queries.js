export const listCollections = (sql) =>
  sql`select * from collections order by label, area nulls first, id`;
