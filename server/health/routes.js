import { ApiError } from '../http/errors.js';

export async function healthRoutes(app) {
  app.get('/health', async () => {
    await app.sql`select 1`.catch(() => {
      throw new ApiError(503, 'unavailable', 'The database does not answer.');
    });
    return { status: 'ok' };
  });
}
