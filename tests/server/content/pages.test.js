import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { uploadPicture } from '../../support/contentFiles.js';
import { api } from '../../support/sharedApi.js';

describe('pages', () => {
  const MARKUP = '"><script>alert(1)</script>';
  const ESCAPED = '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;';
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const pageAt = async (path) => (await api.guest.get(path)).body.toString();
  const addNews = (fields) =>
    staff.create('/staff/news', {
      title: 'Bell tower',
      body: 'It reopens.',
      status: 'published',
      ...fields,
    });
  const addEvent = (fields) =>
    staff.create('/staff/events', {
      title: 'Fête',
      startsAt: '2027-06-19T16:30:00Z',
      status: 'published',
      ...fields,
    });

  test('a news title that looks like a script shows as text', async () => {
    const { id } = await addNews({ title: MARKUP });

    assert.ok((await pageAt(`/pages/news/${id}`)).includes(`<h1>${ESCAPED}</h1>`));
  });

  test('no field of a news item becomes markup', async () => {
    const { id } = await addNews({ title: MARKUP, body: MARKUP });

    assert.doesNotMatch(await pageAt(`/pages/news/${id}`), /<script/);
  });

  test('no field of an event becomes markup', async () => {
    const { id } = await addEvent({ title: MARKUP, description: MARKUP, placeName: MARKUP });

    assert.doesNotMatch(await pageAt(`/pages/events/${id}`), /<script/);
  });

  test('a link preview has the picture at its public address', async () => {
    const picture = await uploadPicture(staff);
    const { id } = await addNews({ imageId: picture.id });

    assert.match(
      await pageAt(`/pages/news/${id}`),
      new RegExp(`og:image" content="https://village.example${picture.url}"`),
    );
  });

  test('a link that was cut short opens a page that says so', async () => {
    assert.match(await pageAt('/pages/news/12?language=en'), /<h1>This is no longer available/);
  });

  test('a draft has no page', async () => {
    const { id } = await addNews({ status: 'draft' });

    assert.equal((await api.guest.get(`/pages/news/${id}`)).status, 404);
  });

  test('an event shows the time on the village clock', async () => {
    const { id } = await addEvent();

    assert.match(await pageAt(`/pages/events/${id}`), /samedi 19 juin 2027 à 18:30/);
  });

  test('an all-day event shows its first and last days', async () => {
    const { id } = await addEvent({ allDay: true, firstDay: '2027-12-31', lastDay: '2028-01-01' });

    assert.match(await pageAt(`/pages/events/${id}`), /31 décembre 2027.+1 janvier 2028/);
  });

  test('the privacy page can be read in English', async () => {
    assert.match(await pageAt('/pages/privacy?language=en'), /Searches are kept for 90 days/);
  });

  test('the deletion page says how to reach the town hall', async () => {
    await staff.patch('/staff/town-hall', { version: 1, email: 'mairie@example.org' });

    assert.match(await pageAt('/pages/delete-account'), /mairie@example\.org/);
  });
});
