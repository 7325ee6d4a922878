import { newsSchema } from '../../rules/news.js';
import { addEditingRoutes } from '../editing/routes.js';
import { orNotFound } from '../http/errors.js';
import { pageQuery } from '../http/paging.js';
import { idParams } from '../http/params.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { findVisibleNews, pageAllNews, pageVisibleNews } from './queries.js';

export async function newsRoutes(app) {
  const { sql, now } = app;

  app.get(
    '/news',
    { schema: { querystring: pageQuery } },
    sharedAnswer(app, 'news', ({ query }) => pageVisibleNews(sql, now(), query.cursor), {
      byUrl: true,
    }),
  );

  app.get('/news/:id', { schema: { params: idParams } }, async ({ params }) =>
    orNotFound(await findVisibleNews(sql, now(), params.id)),
  );

  app.get('/staff/news', { schema: { querystring: pageQuery } }, ({ query }) =>
    pageAllNews(sql, query.cursor),
  );

  addEditingRoutes(app, {
    kind: 'news',
    table: 'news',
    schema: newsSchema,
    toRow: (fields, { stored, user }) => ({
      ...fields,
      publishedAt: fields.publishedAt ?? (fields.status === 'published' ? now() : null),
      ...(stored ? {} : { authorId: user.id, createdAt: now() }),
    }),
  });
}
