import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { MAX_ATTACHMENT_BYTES } from '../../../rules/publishing.js';
import { formOf } from '../../support/client.js';
import { PDF, uploadPdf, uploadPicture } from '../../support/contentFiles.js';
import { api } from '../../support/sharedApi.js';

describe('file uploads', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const news = { title: 'Minutes', body: 'Attached.' };
  const pdfOfSize = (size) => Buffer.concat([PDF, randomBytes(size - 2 * PDF.length), PDF]);
  const sendAttachment = (file) =>
    staff.post('/staff/attachments', formOf({ file, name: 'Minutes' }));

  test('a PDF of 15 MB comes back byte for byte', async () => {
    const file = pdfOfSize(MAX_ATTACHMENT_BYTES);
    const { url } = await uploadPdf(staff, { file });

    const { body } = await staff.get(url);

    assert.ok(body.equals(file));
  });

  test('a PDF over 15 MB is refused', async () => {
    assert.equal((await sendAttachment(pdfOfSize(MAX_ATTACHMENT_BYTES + 1))).status, 413);
  });

  for (const [what, bytes] of [
    ['a web page', Buffer.from('<html>Minutes</html>')],
    ['an empty file', Buffer.alloc(0)],
    ['half of a PDF', PDF.subarray(0, 300)],
  ]) {
    test(`${what} is refused as an attachment`, async () => {
      const { status, body } = await sendAttachment(new File([bytes], 'minutes.pdf'));

      assert.deepEqual([status, body.error.code], [400, 'not_a_pdf']);
    });
  }

  test('an upload without a file is refused', async () => {
    assert.deepEqual((await sendAttachment()).body.error.fields, { file: 'required' });
  });

  test('the name field wins over the name of the file', async () => {
    const { name } = await uploadPdf(staff, {
      file: new File([PDF], 'a1b2.pdf'),
      name: 'Bulletin',
    });

    assert.equal(name, 'Bulletin.pdf');
  });

  test('a name loses its line breaks and folders', async () => {
    const { name } = await uploadPdf(staff, { name: 'Conseil\r\ndu 12/03\0.PDF' });

    assert.equal(name, 'Conseil du 12-03.pdf');
  });

  test('a download keeps the accents and quotes of its name', async () => {
    const name = 'Vœux d’été; "spécial".pdf';
    const { url } = await uploadPdf(staff, { name });

    const { headers } = await staff.get(url);

    assert.equal(
      contentDisposition.parse(headers.get('content-disposition')).parameters.filename,
      name,
    );
  });

  test('a picture is served as a JPEG of at most 1600 pixels', async () => {
    const { url } = await uploadPicture(staff);

    const { format, width } = await sharp((await staff.get(url)).body).metadata();

    assert.deepEqual([format, width], ['jpeg', 1600]);
  });

  test('a picture has a smaller thumbnail', async () => {
    const { thumbnailUrl } = await uploadPicture(staff);

    const { width } = await sharp((await staff.get(thumbnailUrl)).body).metadata();

    assert.equal(width, 720);
  });

  test('a PDF has no thumbnail', async () => {
    const { url } = await uploadPdf(staff);

    assert.equal((await staff.get(`${url}/thumbnail`)).status, 404);
  });

  test('a PDF is refused as a picture', async () => {
    const { body } = await staff.post('/staff/pictures', formOf({ file: PDF }));

    assert.equal(body.error.code, 'bad_picture');
  });

  test('news cannot take an attachment as its picture', async () => {
    const { id } = await uploadPdf(staff);

    const { body } = await staff.post('/staff/news', { ...news, imageId: id });

    assert.deepEqual(body.error.fields, { imageId: 'unknownFile' });
  });

  test('news cannot attach a file that does not exist', async () => {
    const { body } = await staff.post('/staff/news', { ...news, attachmentIds: [randomUUID()] });

    assert.deepEqual(body.error.fields, { attachmentIds: 'unknownFile' });
  });
});
