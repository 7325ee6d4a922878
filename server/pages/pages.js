import { DateTime, Interval } from 'luxon';
import { village } from '../../rules/village.js';
import { html } from './html.js';

const DAY = DateTime.DATE_HUGE;
const DAY_AND_TIME = { ...DAY, ...DateTime.TIME_24_SIMPLE };

const inVillage = (instant, locale) =>
  DateTime.fromJSDate(instant, { zone: village.timeZone, locale });
const paragraphs = (text) => text && html`<p class="text">${text}</p>`;
const section = ({ title, text }) => [html`<h2>${title}</h2>`, paragraphs(text)];

function whenIs({ allDay, startsAt, endsAt }, language) {
  const format = allDay ? DAY : DAY_AND_TIME;
  const start = inVillage(startsAt, language);
  if (!endsAt) return start.toLocaleString(format);
  return Interval.fromDateTimes(start, inVillage(endsAt, language)).toLocaleString(format);
}

function townHallSection({ address, phone, email, hours }, t) {
  const text = [address, phone, email, hours].filter(Boolean).join('\n');
  return text && section({ title: t('townHall.yours'), text });
}

export const newsPage = ({ language }, item) => ({
  title: item.title,
  summary: item.body,
  imageUrl: item.imageUrl,
  appPath: `news/${item.id}`,
  content: [
    html`<p class="detail">${inVillage(item.publishedAt, language).toLocaleString(DAY)}</p>`,
    item.imageUrl && html`<img src="${item.thumbnailUrl}" alt="" />`,
    paragraphs(item.body),
    item.attachments.map(({ url, name }) => html`<p><a href="${url}">${name}</a></p>`),
  ],
});

export function eventPage({ language }, event) {
  const summary = [whenIs(event, language), event.placeName].filter(Boolean).join(' · ');
  return {
    title: event.title,
    summary,
    appPath: `events/${event.id}`,
    content: [html`<p class="detail">${summary}</p>`, paragraphs(event.description)],
  };
}

export const privacyPage = ({ t }, townHall) => ({
  title: t('privacy.title'),
  summary: t('privacy.sections.who.text'),
  appPath: 'screens/privacy',
  content: [
    Object.values(t('privacy.sections', { returnObjects: true })).map(section),
    townHallSection(townHall, t),
  ],
});

export const deletionPage = ({ t }, townHall) => ({
  title: t('privacy.sections.deletion.title'),
  summary: t('pages.withoutTheApp.text'),
  appPath: 'screens/account',
  content: [
    paragraphs(t('privacy.sections.deletion.text')),
    section(t('pages.withoutTheApp', { returnObjects: true })),
    townHallSection(townHall, t),
  ],
});
