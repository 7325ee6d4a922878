import { addDownloadRoutes } from './downloadRoutes.js';
import { schedulePurge } from './purge.js';
import { uploadRoutes } from './uploadRoutes.js';

export async function fileRoutes(app) {
  await app.register(uploadRoutes);
  addDownloadRoutes(app);
  await schedulePurge(app);
}
