import { runFolder } from '../support/runFolder.js';

await runFolder(new URL('participation/', import.meta.url));
