import { randomUUID } from 'node:crypto';
import { newPoll, vote } from './polls.js';
import { answerReport, createReport } from './reports.js';

export const PROFILE = { displayName: 'Odette Marchand', phone: '06 12 34 56 78' };
export const CONTACT_PHONE = '06 98 76 54 32';
export const DEVICE = { pushToken: 'the-token-of-her-phone', platform: 'ios' };
export const SEARCH = { query: 'housing benefit', section: 'all', resultCount: 0 };

export const newIdea = () => ({
  draftId: randomUUID(),
  title: 'More benches',
  text: 'Along the path to the cemetery, please.',
  theme: 'facilities',
});

/** Has `resident` use everything that stores something about a resident. */
export async function tryEveryFeature(resident, staff) {
  await resident.patch('/me', PROFILE);
  await resident.put('/devices', DEVICE);
  await resident.create('/searches', SEARCH);
  const idea = await resident.create('/ideas', newIdea());
  const report = await createReport(resident, { contactPhone: CONTACT_PHONE });
  await answerReport(staff, report, { status: 'acknowledged' });
  await staff.create(`/staff/reports/${report.id}/notes`, { text: 'For staff alone' });
  const poll = await staff.create('/staff/polls', newPoll());
  await vote(resident, poll, 1);
  return { idea, report, poll };
}

/** Those of `texts` that are in any row of any table, the job queue's included. */
export async function findInDatabase(sql, texts) {
  const tables = await sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`;
  let dump = '';
  for (const { name } of tables) {
    dump += await sql`select whole_row::text from ${sql(name)} as whole_row`.values();
  }
  const asBytea = (text) => Buffer.from(text).toString('hex');
  return texts.filter((text) => dump.includes(text) || dump.includes(asBytea(text)));
}

export const foreignKeysToUsers = (sql) => sql`
  select conrelid::regclass::text as "table", attname as "column"
  from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
  where confrelid = 'users'::regclass order by 1`;

export async function tablesPointingTo(sql, userId) {
  const tables = [];
  for (const { table, column } of await foreignKeysToUsers(sql)) {
    const rows = await sql`select 1 from ${sql(table)} where ${sql(column)} = ${userId}`;
    if (rows.length > 0) tables.push(table);
  }
  return tables;
}
