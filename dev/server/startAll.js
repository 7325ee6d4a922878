import { fork } from 'node:child_process';
import { once } from 'node:events';
import { env } from 'node:process';
import { runExpo } from './expo.js';

const { HOST, PORT = '3000', PREVIEW_PORT = '8081' } = env;
const isOpenToPhones = Boolean(HOST) && !['127.0.0.1', 'localhost', '::1'].includes(HOST);
const children = [];

const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

/** When one part stops, so does the other. */
function supervise(child) {
  children.push(child);
  return child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
}

const api = supervise(fork(new URL('main.js', import.meta.url)));
once(api, 'message').then(() => {
  const args = ['start', '--go', '--port', PREVIEW_PORT, isOpenToPhones ? '--lan' : '--localhost'];
  supervise(
    runExpo(args, {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { EXPO_PUBLIC_DEV_API_PORT: PORT },
    }),
  );

  const phone = isOpenToPhones
    ? `open exp://THIS-COMPUTER:${PREVIEW_PORT} in Expo Go, on the same Wi-Fi`
    : 'stop this, run HOST=0.0.0.0 npm run dev, and open the app in Expo Go';
  console.log(
    `\n  Preview:     http://localhost:${PREVIEW_PORT}\n  On a phone:  ${phone}\n  Stop:        Ctrl-C\n`,
  );
});
