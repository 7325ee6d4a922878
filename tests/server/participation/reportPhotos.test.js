import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, describe, test } from 'node:test';
import { MAX_PICTURE_UPLOAD_BYTES } from '../../../server/pictures.js';
import { formOf } from '../../support/client.js';
import { openUpload } from '../../support/openUpload.js';
import { colourAt, jpeg } from '../../support/pictures.js';
import { countRows, createReport, refusalOf, reportForm } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

const [red, blue, white] = await Promise.all(
  ['red', 'blue', 'white'].map((background) => jpeg({ background })),
);

describe('report photos', () => {
  let resident;
  beforeEach(async () => {
    resident = await api.signIn('resident');
  });

  const edit = ({ id }, fields) => resident.patch(`/reports/${id}`, formOf(fields));

  const coloursOf = ({ photoUrls }) =>
    Promise.all(photoUrls.map(async (url) => colourAt((await resident.get(url)).body)));

  const openReport = (context, fields) =>
    openUpload(context, `${api.url}/reports`, { token: resident.token, form: reportForm(fields) });

  test('photos come back in the order they were sent', async () => {
    const report = await createReport(resident, { photos: [red, white, blue] });

    assert.deepEqual(await coloursOf(report), ['red', 'white', 'blue']);
  });

  for (const [size, field] of [
    ['photo', 'url'],
    ['thumbnail', 'thumbnailUrl'],
  ]) {
    test(`a ${size} is for its author and staff alone`, async () => {
      const { photos } = await createReport(resident, { photos: red });
      const people = [
        resident,
        await api.signIn('staff'),
        await api.signIn('neighbour'),
        api.guest,
      ];

      const answers = await Promise.all(people.map((person) => person.get(photos[0][field])));

      assert.deepEqual(
        answers.map(({ status }) => status),
        [200, 200, 404, 401],
      );
    });
  }

  test("someone else's photo cannot be fetched through one's own report", async () => {
    const { photos } = await createReport(await api.signIn('neighbour'), { photos: red });
    const { id } = await createReport(resident);

    assert.equal((await resident.get(`/reports/${id}/photos/${photos[0].id}`)).status, 404);
  });

  test('a photo is never cached', async () => {
    const { photoUrls } = await createReport(resident, { photos: red });

    const { headers } = await resident.get(photoUrls[0]);

    assert.equal(headers.get('cache-control'), 'private, no-store');
  });

  test('an edit keeps the photos that it names and adds its own', async () => {
    const report = await createReport(resident, { photos: [red, blue] });

    const { body } = await edit(report, { keepPhotos: report.photos[1].id, photos: white });

    assert.deepEqual(await coloursOf(body), ['blue', 'white']);
  });

  test('an edit can remove every photo', async () => {
    const report = await createReport(resident, { photos: [red, blue] });

    const { body } = await edit(report, { keepPhotos: '' });

    assert.deepEqual(body.photos, []);
  });

  test('an edit cannot add a fourth photo', async () => {
    const report = await createReport(resident, { photos: [red, white, blue] });

    const { body } = await edit(report, { photos: red });

    assert.deepEqual(body.error.fields, { photos: 'tooMany:3' });
  });

  test('a text file among the photos is refused, and nothing is stored', async () => {
    const answer = await resident.post(
      '/reports',
      reportForm({ photos: [red, Buffer.from('Hi')] }),
    );

    assert.deepEqual(refusalOf(answer), [400, 'bad_picture']);
    assert.equal(await countRows(api.sql, 'reports'), 0);
    assert.equal(await countRows(api.sql, 'quota_uses'), 0);
  });

  test('four photos are refused', async () => {
    const answer = await resident.post('/reports', reportForm({ photos: [red, red, red, red] }));

    assert.deepEqual(refusalOf(answer), [400, 'too_many_files']);
  });

  test('an oversized photo is refused before it has all arrived', async (context) => {
    const photos = Buffer.alloc(MAX_PICTURE_UPLOAD_BYTES + 200_000);
    const { upload, body, answer } = await openReport(context, { photos });

    upload.write(body.subarray(0, -100_000));

    assert.equal((await answer).status, 413);
  });

  test('a phone can finish sending a photo that was refused on the way', async (context) => {
    const photos = Buffer.alloc(3 * MAX_PICTURE_UPLOAD_BYTES);
    const { upload, body, answer } = await openReport(context, { photos });

    await once(upload.end(body), 'finish');

    assert.equal((await answer).status, 413);
  });

  test('line breaks survive a multipart form unchanged', async () => {
    const description = 'Two lamps are out:\nby the church\nby the school';

    assert.equal((await createReport(resident, { description })).description, description);
  });
});
