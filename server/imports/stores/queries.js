/** Writers wait their turn, so that two imports at once make no duplicates. Readers do not wait. */
export const lockForImport = (sql, table) =>
  sql`lock table ${sql(table)} in share row exclusive mode`;

export const listSchools = (sql) => sql`select distinct school from menus order by school`;

export const listMenusOn = (sql, dates) =>
  sql`select * from menus where date = any(${dates}::text[]::date[]) order by id`;

export const listEventsStarting = (sql, { days, instants }) => sql`
  select * from events
  where first_day in (select unnest(${days}::text[])::date)
    or date_trunc('second', starts_at) in (
      select date_trunc('second', unnest(${instants}::text[])::timestamptz))
  order by id`;

/** Adds `rows`, or replaces those whose id exists. A row that does not change keeps its version. */
export function saveRows(sql, table, rows) {
  const fields = Object.keys(rows[0]).filter((field) => field !== 'id');
  const columnsOf = (source) =>
    fields.map((field, index) => sql`${index > 0 ? sql`,` : sql``} ${sql(source)}.${sql(field)}`);
  return sql`
    insert into ${sql(table)} as stored ${sql(rows)}
    on conflict (id) do update
    set (${fields.map((field) => sql`${sql(field)},`)} version) = (${columnsOf('excluded')}, stored.version + 1)
    where (${columnsOf('stored')}) is distinct from (${columnsOf('excluded')})`;
}
