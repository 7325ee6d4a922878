import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 20_000;

/** Runs `check` until it stops throwing, for what a job or another process does in its own time. */
export async function eventually(check, patienceMs = PATIENCE_MS) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(25);
    }
  }
}
