import { memberSchema } from '../../rules/members.js';
import { checkConnection, connect } from '../database.js';
import { DATABASE_URL, readVariables } from '../settings.js';
import { runCommand, StartupError } from '../startup.js';
import { describeAccount } from './describeAccount.js';
import { listStaff, setRole } from './queries.js';

const USAGE = `Usage: npm run staff -- add CODE | remove CODE | list
A person finds their CODE in the app, under Account.`;

async function list(sql) {
  const staff = await listStaff(sql);
  return staff.map(describeAccount).join('\n') || 'Nobody is staff.';
}

async function changeRole(sql, code, role) {
  const member = await setRole(sql, code, role);
  if (!member) throw new StartupError(`No account has the code ${code}.`);
  return `${describeAccount(member)} now has the ${role} role.`;
}

function chooseAction([name, ...words]) {
  const code = memberSchema.safeParse({ code: words.join(' ') }).data?.code;
  if (name === 'list' && words.length === 0) return list;
  if (name === 'add' && code) return (sql) => changeRole(sql, code, 'staff');
  if (name === 'remove' && code) return (sql) => changeRole(sql, code, 'resident');
  throw new StartupError(USAGE);
}

async function checkTables(sql) {
  const [{ isNew }] = await sql`select to_regclass('users') is null as is_new`;
  if (isNew) {
    throw new StartupError('The database in DATABASE_URL has no accounts. Run npm start first.');
  }
}

await runCommand(async () => {
  const action = chooseAction(process.argv.slice(2));
  const sql = connect(readVariables({ DATABASE_URL }, process.env).DATABASE_URL, { max: 1 });
  await checkConnection(sql);
  await checkTables(sql);
  console.log(await action(sql));
  await sql.end();
});
