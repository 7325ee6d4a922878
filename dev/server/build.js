// Bundles the app for iOS and Android into dist/, then checks what the bundles hold.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runCommand, StartupError } from '../../server/startup.js';
import { bundleFaults } from './bundleFaults.js';
import { runExpo } from './expo.js';

const ROOT = new URL('../..', import.meta.url);
const readBuilt = async (path) => JSON.parse(await readFile(new URL(`dist/${path}`, ROOT)));

await runCommand(async () => {
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  const [code] = await once(
    runExpo([...args, ...process.argv.slice(2)], { cwd: fileURLToPath(ROOT), stdio: 'inherit' }),
    'exit',
  );
  if (code !== 0) throw new StartupError('The app did not bundle.');

  const { fileMetadata } = await readBuilt('metadata.json');
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const faults = bundleFaults(await readBuilt(`${bundle}.map`));
    if (faults.length > 0)
      throw new StartupError(`The ${platform} bundle ${faults.join(', and ')}.`);
  }
});
