import cors from '@fastify/cors';

/** Lets the browser preview, served from another port of this machine, call the API. */
export function allowPreview(app) {
  app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: 600,
  });
}
