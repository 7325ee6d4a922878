export const insertSearch = (sql, search) => sql`insert into search_logs ${sql(search)}`;
