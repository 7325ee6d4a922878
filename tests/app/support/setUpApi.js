import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { clientOf, signIn } from '../../support/client';

/** The real API and database for this test file, empty at the start of each test. */
export function setUpApi() {
  let child;

  async function ask(command, argument) {
    const id = randomUUID();
    child.send({ id, command, argument });
    for await (const [answer] of on(child, 'message')) if (answer.id === id) return answer.result;
  }

  const api = {
    signIn: (name) => signIn(api.url, name),
    setClock: (instant) => ask('setClock', instant),
    query: (statement) => ask('query', statement),
    /** What the server has handed to Apple or Google: `{ pushToken, title, body, data }`. */
    pushes: () => ask('pushes'),
  };

  beforeAll(async () => {
    child = fork(require.resolve('./apiProcess.js'), { execArgv: [] });
    const [{ url }] = await once(child, 'message');
    Object.assign(api, { url, guest: clientOf(url) });
  });
  beforeEach(async () => {
    await ask('reset');
    api.staff = await api.signIn('staff');
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return api;
}
