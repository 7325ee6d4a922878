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

/** Serves until SIGTERM or SIGINT, then finishes the requests under way. */
export async function serve(app, database, { host, port }) {
  await app.listen({ host, port }).catch((error) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  });

  async function stop() {
    await app.close();
    await database.close();
  }
  process.once('SIGTERM', stop);
  process.once('SIGINT', stop);
}
