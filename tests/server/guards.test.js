import { runFolder } from '../support/runFolder.js';

await runFolder(new URL('guards/', import.meta.url));
