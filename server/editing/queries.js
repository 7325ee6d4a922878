export async function findRow(sql, table, id) {
  const [row] = await sql`select * from ${sql(table)} where id = ${id}`;
  return row;
}

/** Inserting under an id that exists replaces that row. */
export async function insertRow(sql, table, id, values) {
  const [row] = await sql`
    insert into ${sql(table)} as stored ${sql({ id, ...values })}
    on conflict (id) do update set ${sql(values)}, version = stored.version + 1
    returning *`;
  return row;
}

/** Gives nothing when the row is no longer at `version`. */
export async function updateRow(sql, table, { id, version }, values) {
  const [row] = await sql`
    update ${sql(table)} set ${sql(values)}, version = version + 1
    where id = ${id} and version = ${version}
    returning *`;
  return row;
}

export async function deleteRow(sql, table, id) {
  const [row] = await sql`delete from ${sql(table)} where id = ${id} returning id`;
  return row;
}

export async function nextOrder(sql, table) {
  const [{ next }] = await sql`select coalesce(max("order"), 0) + 1 as next from ${sql(table)}`;
  return next;
}

/** `ids` may be part of the list: those rows trade places, and the others keep theirs. */
export function reorderRows(sql, table, ids) {
  return sql.begin(async (sql) => {
    await sql`lock table ${sql(table)} in exclusive mode`;
    const rows = await sql`select id from ${sql(table)} order by "order", id`;
    const before = rows.map((row) => row.id);
    const toPlace = [...new Set(ids)].filter((id) => before.includes(id));
    const after = before.map((id) => (ids.includes(id) ? toPlace.shift() : id));
    await sql`update ${sql(table)} set "order" = array_position(${after}::uuid[], id)`;
  });
}
