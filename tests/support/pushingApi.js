import { fork } from 'node:child_process';
import { stoppersOf } from './production.js';

/** An API in a process of its own, whose real channels are aimed at `pushAddress`. */
export async function startPushingApi(databaseUrl, pushAddress) {
  const main = new URL('pushingApiMain.js', import.meta.url);
  const env = { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' };
  const child = fork(main, [JSON.stringify(pushAddress)], { env });
  const stoppers = stoppersOf(child);
  const url = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The API did not start')));
  });
  return { url, ...stoppers };
}
