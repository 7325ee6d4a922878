// For someone who asks the town hall to erase what they cannot erase in the app.
import { memberSchema } from '../../rules/members.js';
import { openDatabase } from '../database.js';
import { describeAccount } from '../members/describeAccount.js';
import { readSettings } from '../settings.js';
import { runCommand, StartupError } from '../startup.js';
import { deleteAccount } from './deleteAccount.js';

const USAGE = 'Usage: npm run account -- find REPORT_NUMBER | delete CODE | erase REPORT_NUMBER';

async function findAuthor({ sql }, number) {
  const [author] = await sql`
    select code, display_name from reports join users on users.id = user_id where number = ${number}`;
  if (!author) throw new StartupError(`No account sent report ${number}.`);
  return describeAccount(author);
}

async function deleteByCode(services, code) {
  const [user] = await services.sql`select id, code, display_name from users where code = ${code}`;
  if (!user) throw new StartupError(`No account has the code ${code}.`);
  await deleteAccount(services, user.id);
  return `${describeAccount(user)} is deleted.`;
}

async function eraseReport({ sql }, number) {
  const { count } = await sql`delete from reports where number = ${number}`;
  if (count === 0) throw new StartupError(`There is no report ${number}.`);
  return `Report ${number} is erased, with its photos, history and notes.`;
}

function chooseAction([name, ...words]) {
  const argument = words.join(' ');
  const code = memberSchema.safeParse({ code: argument }).data?.code;
  const isNumber = /^\d{1,9}$/.test(argument);
  if (name === 'erase' && isNumber) return (services) => eraseReport(services, argument);
  if (name === 'find' && isNumber) return (services) => findAuthor(services, argument);
  if (name === 'delete' && code) return (services) => deleteByCode(services, code);
  throw new StartupError(USAGE);
}

await runCommand(async () => {
  const action = chooseAction(process.argv.slice(2));
  const settings = readSettings(process.env);
  const database = await openDatabase(settings.databaseUrl);
  console.log(await action({ ...database, settings, now: () => new Date() }));
  await database.close();
});
