export async function healthRoutes(app) {
  app.get('/health', async () => {
    await app.sql`select 1`;
    return { status: 'ok' };
  });
}
