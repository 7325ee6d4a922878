import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PRINT_SCENES = fileURLToPath(new URL('printScenes.js', import.meta.url));

/** Each scene as a JPEG file, by name. Another process draws them, since the API's reads no SVG. */
export async function drawPictures() {
  const run = promisify(execFile);
  const { stdout } = await run(process.execPath, [PRINT_SCENES], { maxBuffer: Infinity });
  return Object.fromEntries(
    JSON.parse(stdout).map(([name, base64]) => [
      name,
      new File([Buffer.from(base64, 'base64')], `${name}.jpg`),
    ]),
  );
}
