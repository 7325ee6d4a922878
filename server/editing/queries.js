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

export function reorderRows(sql, table, ids) {
  return sql`
    update ${sql(table)} set "order" = array_position(${ids}::uuid[], id)
    where id = any(${ids}::uuid[])`;
}
