import { setTimeout } from 'node:timers/promises';

const POLL_MS = 1000;

/** One process at a time: two that create a queue at once deadlock inside pg-boss. */
export function createQueue({ sql, boss }, name, options) {
  return sql.begin(async (sql) => {
    await sql`select pg_advisory_xact_lock(hashtext('create queue'))`;
    await boss.createQueue(name, options);
  });
}

/** Queues a job inside the transaction `sql`: it exists only if that transaction commits. */
export function queueJob(boss, sql, name, data, options) {
  const db = {
    async executeSql(statement, values) {
      const parameters = values.map((value) => value ?? null);
      return { rows: await sql.unsafe(statement, parameters) };
    },
  };
  return boss.send(name, data, { ...options, db });
}

/**
 * Runs `handle(data, closing)` for each job of a queue, until the server closes and aborts the signal
 * `closing`. Gives a function that makes the worker look for a job at once.
 *
 * Not `boss.work`, which crashes the process when the database is down as a job ends.
 */
export function startWorker(app, name, handle) {
  const { boss, log } = app;
  const closing = new AbortController();
  let pause;

  async function run(job) {
    try {
      await handle(job.data, closing.signal);
      await boss.complete(name, job.id);
    } catch (err) {
      log.warn({ err, queue: name }, 'A job failed');
      // If even this cannot be stored, the job is tried again when it expires.
      await boss.fail(name, job.id).catch(() => {});
    }
  }

  async function runUntilClosed() {
    while (!closing.signal.aborted) {
      pause = new AbortController();
      const [job] = await boss.fetch(name);
      if (job) await run(job);
      else await setTimeout(POLL_MS, null, { signal: pause.signal }).catch(() => {});
    }
  }

  const finished = runUntilClosed();
  const wake = () => pause.abort();
  app.addHook('onClose', async () => {
    closing.abort();
    wake();
    await finished;
  });
  return wake;
}

/** Runs `work` in one of the processes at each time that `cron` names, in UTC. */
export async function startRecurringJob(app, name, cron, work) {
  await createQueue(app, name);
  await app.boss.schedule(name, cron);
  startWorker(app, name, work);
}
