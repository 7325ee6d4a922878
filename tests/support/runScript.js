import { execFile } from 'node:child_process';

/** Runs one of the project's commands to its end, with no settings but `env`. */
export function runScript(args, env) {
  return new Promise((resolve) => {
    execFile(process.execPath, args, { env, timeout: 60_000 }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
