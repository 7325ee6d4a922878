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
