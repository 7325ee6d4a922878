import { runFolder } from '../support/runFolder.js';

await runFolder(new URL('content/', import.meta.url));
