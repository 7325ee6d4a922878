import { village } from '../../rules/village.js';

// Depending on how it was installed, PostgreSQL may sort "École" after "Zinguerie".
const { compare } = new Intl.Collator(village.language);

export async function listEntries(sql) {
  const entries = await sql`select * from directory_entries order by name, id`;
  return entries.sort((a, b) => compare(a.name, b.name));
}

export const listHealthEntries = (sql) =>
  sql`select name, category from directory_entries where type = 'health'`;
