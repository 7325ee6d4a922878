export const listCollections = (sql) =>
  sql`select * from collections order by label, area nulls first, id`;

export const toCollectionRow = (sql, fields) => ({
  ...fields,
  days: sql.json(fields.days),
  changes: sql.json(fields.changes),
});
