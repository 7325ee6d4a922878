import { readdir } from 'node:fs/promises';

/**
 * Runs a folder's test files in this one process, where they share a server and its database:
 * starting those takes longer than most files do. Each file can still be run alone.
 * They also share its limit of 600 sign-ins a minute.
 */
export async function runFolder(folderUrl) {
  const names = (await readdir(folderUrl)).filter((name) => name.endsWith('.test.js'));
  await Promise.all(names.map((name) => import(new URL(name, folderUrl))));
}
