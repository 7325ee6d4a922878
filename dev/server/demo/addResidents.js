import { MISSED_SEARCHES, NEIGHBOURS, RESIDENT } from './content/residents.js';
import { callerOf, signIn } from './people.js';

const GUEST_PHONES = 4;

async function addResident(app, { login, topics, ...profile }) {
  const person = await signIn(app, login);
  await person.patch('/me', profile);
  await person.put('/me/topics', { topics });
  return person;
}

export async function addResidents(app) {
  return {
    resident: await addResident(app, RESIDENT),
    neighbours: await Promise.all(NEIGHBOURS.map((neighbour) => addResident(app, neighbour))),
  };
}

export async function addPhones(app, { neighbours }) {
  const guests = Array(GUEST_PHONES).fill(callerOf(app));
  for (const [index, owner] of [...neighbours, ...guests].entries()) {
    const platform = index % 3 === 0 ? 'ios' : 'android';
    await owner.put('/devices', { pushToken: `demo-phone-${index}`, platform, language: 'fr' });
  }
}

export async function addMissedSearches(app) {
  for (const query of MISSED_SEARCHES) {
    await callerOf(app).post('/searches', { query, section: 'all', resultCount: 0 });
  }
}
