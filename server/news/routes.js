import { newsSchema } from '../../rules/news.js';
import { forResidents } from '../editing/forResidents.js';
import { addEditingRoutes } from '../editing/routes.js';
import { checkFileIds } from '../files/checkFileIds.js';
import { orNotFound } from '../http/errors.js';
import { pageQuery } from '../http/paging.js';
import { byId } from '../http/params.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { presentNews, presentNewsItem } from './presentNews.js';
import { findVisibleNews, pageAllNews, pageVisibleNews } from './queries.js';

export async function newsRoutes(app) {
  const { sql, now } = app;

  async function loadPage({ query }) {
    const { items, nextCursor } = await pageVisibleNews(sql, now(), query.cursor);
    return { items: (await presentNews(sql, items)).map(forResidents), nextCursor };
  }

  app.get(
    '/news',
    { schema: { querystring: pageQuery } },
    sharedAnswer(app, 'news', loadPage, { byUrl: true }),
  );

  app.get('/news/:id', byId, async ({ params }) => {
    const row = orNotFound(await findVisibleNews(sql, now(), params.id));
    return forResidents(await presentNewsItem(sql, row));
  });

  app.get('/staff/news', { schema: { querystring: pageQuery } }, async ({ query }) => {
    const { items, nextCursor } = await pageAllNews(sql, now(), query.cursor);
    return { items: await presentNews(sql, items), nextCursor };
  });

  addEditingRoutes(app, {
    kind: 'news',
    table: 'news',
    schema: newsSchema,
    async toRow(fields, { stored, user }) {
      await checkFileIds(sql, fields);
      return {
        ...fields,
        publishedAt: fields.publishedAt ?? defaultPublicationTime(fields, stored, now()),
        ...(stored ? {} : { authorId: user.id, createdAt: now() }),
      };
    },
    present: (row) => presentNewsItem(sql, row),
  });
}

/** An item that residents already see keeps its date, so a correction does not lift it to the top. */
function defaultPublicationTime({ status }, stored, now) {
  if (status === 'draft') return null;
  const isVisible = stored?.status === 'published' && stored.publishedAt <= now;
  return isVisible ? stored.publishedAt : now;
}
