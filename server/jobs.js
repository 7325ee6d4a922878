/** One process at a time: two that create a queue at once deadlock inside pg-boss. */
export function createQueue({ sql, boss }, name, options) {
  return sql.begin(async (sql) => {
    await sql`select pg_advisory_xact_lock(hashtext('create queue'))`;
    await boss.createQueue(name, options);
  });
}

/** Queues a job inside the transaction `sql`: it exists only if that transaction commits. */
export function queueJob(boss, sql, name, data, options) {
  const db = {
    async executeSql(statement, values) {
      const parameters = values.map((value) => value ?? null);
      return { rows: await sql.unsafe(statement, parameters) };
    },
  };
  return boss.send(name, data, { ...options, db });
}
