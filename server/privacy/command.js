// For someone who asks the town hall to delete their account, and no longer has the app.
import { memberSchema } from '../../rules/members.js';
import { openDatabase } from '../database.js';
import { describeAccount } from '../members/describeAccount.js';
import { readSettings } from '../settings.js';
import { runCommand, StartupError } from '../startup.js';
import { deleteAccount } from './deleteAccount.js';

const USAGE = 'Usage: npm run account -- find REPORT_NUMBER | delete CODE';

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

function chooseAction([name, ...words]) {
  const argument = words.join(' ');
  const code = memberSchema.safeParse({ code: argument }).data?.code;
  if (name === 'find' && /^\d{1,9}$/.test(argument))
    return (services) => findAuthor(services, argument);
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
