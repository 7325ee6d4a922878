import { runFolder } from '../support/runFolder.js';

await runFolder(new URL('imports/', import.meta.url));
