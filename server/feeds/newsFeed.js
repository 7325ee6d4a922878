import escapeHtml from 'escape-html';
import { Feed } from 'feed';
import { village } from '../../rules/village.js';
import { textsIn } from '../texts.js';
import { printable } from './printable.js';

/** The library writes a title as CDATA but escapes only its first "]]>", so none is left whole. */
const titleOf = ({ title }) => printable(title).replaceAll(']]>', ']]\u2060>');

/** Readers take a description for HTML. */
const descriptionOf = ({ body }) => escapeHtml(printable(body)).replaceAll('\n', '<br>');

export function newsFeed(news, publicUrl) {
  const title = textsIn()('feeds.news');
  const feed = new Feed({
    title,
    description: title,
    link: publicUrl,
    feed: `${publicUrl}/feeds/news.xml`,
    language: village.language,
    generator: false,
    // Left to the library this is the present moment, and the feed's ETag would never hold.
    updated: news[0]?.publishedAt ?? new Date(0),
  });
  for (const item of news) {
    feed.addItem({
      id: item.id,
      title: titleOf(item),
      description: descriptionOf(item),
      link: `${publicUrl}/pages/news/${item.id}`,
      date: item.publishedAt,
    });
  }
  return feed.rss2();
}
