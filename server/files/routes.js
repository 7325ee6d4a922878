import { addDownloadRoutes } from './downloadRoutes.js';
import { schedulePurge } from './purge.js';
import { addUploadRoutes } from './uploadRoutes.js';

export async function fileRoutes(app) {
  addUploadRoutes(app);
  addDownloadRoutes(app);
  await schedulePurge(app);
}
