import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Two ways to end a process. Each gives its exit code. */
export function stoppersOf(child) {
  const closed = once(child, 'close');
  async function stop(signal) {
    child.kill(signal);
    const [code] = await closed;
    return code;
  }
  return { terminate: () => stop('SIGTERM'), kill: () => stop('SIGKILL') };
}

/** What `npm start` runs, on a free port. `log()` gives all that it has printed. */
export async function startProduction(databaseUrl, settings) {
  const env = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://village.example',
    SERVER_SECRET: 's'.repeat(32),
    ...settings,
  };
  const child = spawn(process.execPath, ['server/main.js'], { env });
  const stoppers = stoppersOf(child);
  let log = '';

  const url = await new Promise((resolve, reject) => {
    function record(text) {
      log += text;
      const listening = /listening at (http:[^"]+)"/.exec(log);
      if (listening) resolve(listening[1]);
    }
    child.stdout.setEncoding('utf8').on('data', record);
    child.stderr.setEncoding('utf8').on('data', record);
    child.on('close', () => reject(new Error(`The server did not start:\n${log}`)));
  });
  return { url, pid: child.pid, log: () => log, ...stoppers };
}
