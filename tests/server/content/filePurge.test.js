import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import { PURGE_QUEUE, purgeUnusedFiles } from '../../../server/files/purge.js';
import { uploadPdf, uploadPicture } from '../../support/contentFiles.js';
import { api } from '../../support/sharedApi.js';

describe('file purge', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const draft = { title: 'Minutes', body: 'Attached.' };
  const purgeInDays = (days) => purgeUnusedFiles(api.sql, addDays(api.clock.now(), days));
  const statusOf = async ({ url }) => (await staff.get(url)).status;

  test('a file that nothing uses is purged after a week', async () => {
    const file = await uploadPdf(staff);

    await purgeInDays(8);

    assert.equal(await statusOf(file), 404);
  });

  test('a file uploaded six days ago is kept', async () => {
    const file = await uploadPdf(staff);

    await purgeInDays(6);

    assert.equal(await statusOf(file), 200);
  });

  test('the picture of an old draft is kept', async () => {
    const picture = await uploadPicture(staff);
    await staff.create('/staff/news', { ...draft, imageId: picture.id });

    await purgeInDays(100);

    assert.equal(await statusOf(picture), 200);
  });

  test('the week counts from when the file was last in use', async () => {
    const file = await uploadPdf(staff);
    const { id } = await staff.create('/staff/news', { ...draft, attachmentIds: [file.id] });
    await purgeInDays(30);
    await staff.delete(`/staff/news/${id}`);

    await purgeInDays(31);

    assert.equal(await statusOf(file), 200);
  });

  test('the purge is scheduled', async () => {
    const schedules = await api.app.boss.getSchedules();

    assert.ok(schedules.some(({ name }) => name === PURGE_QUEUE));
  });
});
