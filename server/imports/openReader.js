import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { ApiError } from '../http/errors.js';
import { READER_HEAP_MB, READER_TIME_LIMIT_MS } from './limits.js';
import { refusal } from './refusals.js';

// Each pick of a column or a school previews the file again.
const IDLE_MS = 2 * 60 * 1000;

const startProcess = () =>
  fork(new URL('readerProcess.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${READER_HEAP_MB}`],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });

const toError = ({ statusCode, code, message, fields, stack }) =>
  statusCode ? new ApiError(statusCode, code, message, fields) : new Error(stack);

/** A signal means that the process ran out of time or memory. */
const exitError = (code, signal) =>
  signal ? refusal('file_too_complex') : new Error(`The file reader exited with code ${code}.`);

function answerOf(child, job) {
  for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
  return new Promise((resolve, reject) => {
    child.on('message', resolve).on('error', reject);
    child.on('exit', (code, signal) => reject(exitError(code, signal)));
    child.send(job);
  });
}

/**
 * Reads files one at a time in a process of their own, so that no file can hold up or exhaust
 * the API. The process starts with the first file, and ends when it has been idle for a while.
 */
export function openReader() {
  const oneAtATime = pLimit(1);
  let child;
  let timer;

  function stop() {
    clearTimeout(timer);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function stopAfter(delay) {
    clearTimeout(timer);
    timer = setTimeout(stop, delay).unref();
  }

  async function read(job) {
    if (!child?.connected) child = startProcess();
    stopAfter(READER_TIME_LIMIT_MS);
    const { result, error } = await answerOf(child, job).catch((failure) => {
      stop();
      throw failure;
    });
    stopAfter(IDLE_MS);
    if (error) throw toError(error);
    return result;
  }

  return { read: (kind, bytes, options) => oneAtATime(read, { kind, bytes, options }), stop };
}
