import pLimit from 'p-limit';
import { batchesOf } from '../batches.js';
import { createQueue, startWorker } from '../jobs.js';
import { dueDeliveryIds, nextDueAt } from './deliveries.js';
import { MAX_IN_FLIGHT } from './http2Service.js';
import { queueOf } from './queue.js';
import { sendBatch } from './sendBatch.js';

const BATCH_SIZE = 250;

// pg-boss hands a job to another worker once it expires, which is how a killed process's send is
// finished. A live worker must be done by then, so it sends for one turn and queues the rest.
const TURN_MS = 5000;
const QUEUE_OPTIONS = { expireInSeconds: 50, retryLimit: 100, retryDelay: 2 };

// A push is queued along with a change to one of these, so the worker need not wait for its poll.
const SUBJECTS_THAT_PUSH = ['alerts', 'reports', 'ideas'];

function logProblems(log, { platform }, outcomes) {
  const problems = outcomes.filter(({ result }) => result === 'refused' || result === 'retry');
  if (problems.length === 0) return;
  const reasons = [...new Set(problems.map(({ reason }) => reason))];
  log.warn({ platform, count: problems.length, reasons }, 'Some pushes were not accepted');
}

async function sendForOneTurn(app, job, closing) {
  const batches = batchesOf(await dueDeliveryIds(app.sql, job, app.now()), BATCH_SIZE);
  const endsAt = performance.now() + TURN_MS;
  const isOver = () => closing.aborted || performance.now() > endsAt;
  const limit = pLimit(MAX_IN_FLIGHT / BATCH_SIZE);
  const sends = batches.map((ids) => limit(() => (isOver() ? [] : sendBatch(app, job, ids))));
  // If one batch fails, the job must not start again while the others are under way.
  await Promise.allSettled(sends);
  logProblems(app.log, job, (await Promise.all(sends)).flat());
}

async function queueNextTurn({ sql, boss, now }, job) {
  const dueAt = await nextDueAt(sql, job);
  if (!dueAt) return;
  const startAfter = Math.max(0, (dueAt - now()) / 1000);
  await boss.send(queueOf(job.platform), job, { startAfter });
}

export async function startPushWorkers(app) {
  for (const queue of Object.keys(app.push).map(queueOf)) {
    await createQueue(app, queue, QUEUE_OPTIONS);
    const wake = startWorker(app, queue, async (job, closing) => {
      await sendForOneTurn(app, job, closing);
      await queueNextTurn(app, job);
    });
    app.changes.onChange((subject) => {
      if (SUBJECTS_THAT_PUSH.includes(subject)) wake();
    });
  }
}
