import { runFolder } from '../support/runFolder.js';

await runFolder(new URL('push/', import.meta.url));
