import { runFolder } from '../support/runFolder.js';

await runFolder(new URL('faults/', import.meta.url));
