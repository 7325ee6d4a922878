import { listUpcomingEvents } from '../events/queries.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { pageVisibleNews } from '../news/queries.js';
import { eventsFeed } from './eventsFeed.js';
import { newsFeed } from './newsFeed.js';

export async function feedRoutes(app) {
  const { sql, now, settings } = app;
  let calendar;

  async function loadNews() {
    const { items } = await pageVisibleNews(sql, now());
    return newsFeed(items, settings.publicUrl);
  }

  /** The calendar is written again only when its events differ, which keeps its stamp and ETag. */
  async function loadEvents() {
    const events = await listUpcomingEvents(sql, now());
    const versions = events.map(({ id, version }) => `${id} ${version}`).join();
    if (calendar?.versions !== versions) {
      calendar = { versions, text: eventsFeed(events, settings.publicUrl, now()) };
    }
    return calendar.text;
  }

  app.get('/feeds/news.xml', sharedAnswer(app, 'news', loadNews, { type: 'application/rss+xml' }));
  app.get('/feeds/events.ics', sharedAnswer(app, 'events', loadEvents, { type: 'text/calendar' }));
}
