import { addDays, mondayOf } from '../rules/days';
import { RequestError } from './api';
import { dayOf } from './dates';
import { menusPath } from './paths';
import { openSavedContent } from './savedContent';
import { savedShapeOf } from './savedShapes';

export const EVERYONE = 'everyone';

const nameOf = ({ owner, path }) => `${owner} ${path}`;

function isOutdatedMenu(path) {
  const lastMonday = addDays(mondayOf(dayOf(new Date())), -7);
  return path.startsWith('/menus?') && path < menusPath(lastMonday);
}

function parseSaved(text) {
  try {
    const answer = JSON.parse(text);
    savedShapeOf(answer.path).parse(answer.data);
    return isOutdatedMenu(answer.path) ? null : answer;
  } catch {
    return null;
  }
}

/**
 * The API's last answer to each `{ owner, path }`, where `owner` is an account or EVERYONE.
 * Those that savedShapes.js lists outlive the app.
 */
export async function openAnswers() {
  const { texts, disk } = await openSavedContent();
  const answers = new Map();
  const latestReads = new Map();
  let readCount = 0;

  for (const [name, text] of texts) {
    const answer = parseSaved(text);
    if (answer) answers.set(name, answer);
    else disk.remove(name);
  }

  function forget(name) {
    answers.delete(name);
    latestReads.delete(name);
    disk.remove(name);
  }

  return {
    peek: (key) => answers.get(nameOf(key))?.data,

    /** When nothing changed, this costs a 304 and gives the very same object as before. */
    async read(api, key) {
      const name = nameOf(key);
      const known = answers.get(name);
      const turn = ++readCount;
      const thisRead = api.request({ url: key.path, headers: { 'If-None-Match': known?.etag } });
      latestReads.set(name, thisRead);

      const { status, headers, data } = await thisRead;
      if (status === 304) return known.data;
      // JSON that was cut short arrives as text.
      if (typeof data !== 'object') throw new RequestError({ code: 'unreachable' });

      const isForgotten = !latestReads.has(name);
      const isOvertaken = answers.get(name)?.turn > turn;
      if (!isForgotten && !isOvertaken) {
        const answer = { ...key, etag: headers.etag, data };
        answers.set(name, { ...answer, turn });
        if (savedShapeOf(key.path)) disk.save(name, JSON.stringify(answer));
      }
      return data;
    },

    readsUnderWay: () => Promise.allSettled([...latestReads.values()]),

    forgetAccountsOtherThan(owner) {
      for (const name of [...answers.keys(), ...latestReads.keys()]) {
        if (![EVERYONE, owner].includes(name.split(' ')[0])) forget(name);
      }
    },
  };
}
