import { runFolder } from '../support/runFolder.js';

await runFolder(new URL('accounts/', import.meta.url));
