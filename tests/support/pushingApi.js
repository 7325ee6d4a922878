import { fork } from 'node:child_process';
import { once } from 'node:events';

/** An API in a process of its own, whose real channels are aimed at `pushAddress`. */
export async function startPushingApi(databaseUrl, pushAddress) {
  const main = new URL('pushingApiMain.js', import.meta.url);
  const env = { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' };
  const child = fork(main, [JSON.stringify(pushAddress)], { env });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The API did not start')));
  });

  /** Gives the exit code. */
  async function stop(signal) {
    child.kill(signal);
    const [code] = await exited;
    return code;
  }
  return { url, terminate: () => stop('SIGTERM'), kill: () => stop('SIGKILL') };
}
