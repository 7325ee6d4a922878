import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { uploadPdf, uploadPicture } from '../../support/contentFiles.js';
import { api } from '../../support/sharedApi.js';

describe('file access', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const addNews = (fields) =>
    staff.create('/staff/news', {
      title: 'Minutes',
      body: 'Attached.',
      status: 'published',
      ...fields,
    });

  async function newsWithPdf(fields) {
    const { id, url } = await uploadPdf(staff);
    return { url, item: await addNews({ attachmentIds: [id], ...fields }) };
  }

  test('news lists its attachments in the order that staff gave', async () => {
    const first = await uploadPdf(staff, { name: 'Annex' });
    const second = await uploadPdf(staff, { name: 'Minutes' });
    await addNews({ attachmentIds: [second.id, first.id] });

    const { body } = await api.guest.get('/news');

    assert.deepEqual(body.items[0].attachments, [second, first]);
  });

  test('a guest can fetch the picture of published news', async () => {
    const { imageUrl } = await addNews({ imageId: (await uploadPicture(staff)).id });

    assert.equal((await api.guest.get(imageUrl)).headers.get('content-type'), 'image/jpeg');
  });

  test('a guest can fetch the attachment of a page', async () => {
    const page = { kind: 'practical', theme: 'Waste', title: 'Sorting', body: 'See the guide.' };
    await staff.create('/staff/info', { ...page, attachmentIds: [(await uploadPdf(staff)).id] });
    const [{ attachments }] = (await api.guest.get('/info')).body.items;

    const { headers } = await api.guest.get(attachments[0].url);

    assert.equal(headers.get('content-type'), 'application/pdf');
  });

  test('a public file may be cached for a year', async () => {
    const { url } = await newsWithPdf();

    assert.match(
      (await api.guest.get(url)).headers.get('cache-control'),
      /public, max-age=31536000/,
    );
  });

  test('a file that the phone already has is not sent again', async () => {
    const { url } = await newsWithPdf();
    const etag = (await api.guest.get(url)).headers.get('etag');

    assert.equal((await api.guest.get(url, { 'if-none-match': etag })).status, 304);
  });

  test("a draft's attachment is hidden from guests", async () => {
    const { url } = await newsWithPdf({ status: 'draft' });

    assert.equal((await api.guest.get(url)).status, 404);
  });

  test("a draft's attachment is hidden from residents", async () => {
    const { url } = await newsWithPdf({ status: 'draft' });
    const resident = await api.signIn('resident');

    assert.equal((await resident.get(url)).status, 404);
  });

  test("staff get a draft's attachment uncached", async () => {
    const { url } = await newsWithPdf({ status: 'draft' });

    const { status, headers } = await staff.get(url);

    assert.deepEqual([status, headers.get('cache-control')], [200, 'private, no-store']);
  });

  test('the attachment of scheduled news is hidden', async () => {
    const { url } = await newsWithPdf({ publishedAt: addHours(api.clock.now(), 1) });

    assert.equal((await api.guest.get(url)).status, 404);
  });

  test('an attachment is hidden again when its news is unpublished', async () => {
    const { url, item } = await newsWithPdf();
    await api.guest.get(url);

    await staff.patch(`/staff/news/${item.id}`, { version: item.version, status: 'draft' });

    assert.equal((await api.guest.get(url)).status, 404);
  });

  test('a HEAD request gives the size of the file', async () => {
    const { url, item } = await newsWithPdf();

    const { headers } = await fetch(api.url + url, { method: 'HEAD' });

    assert.equal(Number(headers.get('content-length')), item.attachments[0].size);
  });
});
