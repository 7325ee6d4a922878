const SHUTDOWN_GRACE_MS = 30_000;
const IDLE_SWEEP_MS = 100;

/** A reason not to start that the operator can fix. It is printed alone, with no stack trace. */
export class StartupError extends Error {}

export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Node would wait for each kept-alive connection to time out after its last answer. */
async function finishRequests(app) {
  const sweeps = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweeps);
  clearTimeout(deadline);
}

/** Serves until SIGTERM or SIGINT, then finishes the requests under way. */
export async function serve(app, database, { host, port }) {
  await app.listen({ host, port }).catch((error) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  });

  async function stop() {
    await finishRequests(app);
    await database.close();
  }
  process.once('SIGTERM', stop);
  process.once('SIGINT', stop);
}
