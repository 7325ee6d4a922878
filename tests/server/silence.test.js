import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { openLiveSocket } from '../support/liveSocket.js';
import { openUpload } from '../support/openUpload.js';
import { noisyJpeg } from '../support/pictures.js';
import { reportForm } from '../support/reports.js';
import { startApi } from '../support/startApi.js';

const SHORT_LIMIT_MS = 2000;
const PAUSE_MS = 50;
const PIECES = (1.25 * SHORT_LIMIT_MS) / PAUSE_MS;

const photos = await noisyJpeg(100);
const api = await startApi();
const { token } = await api.signIn('resident');
const usualLimitMs = api.app.server.timeout;
api.app.server.setTimeout(SHORT_LIMIT_MS);
after(api.stop);

const openReport = (context) =>
  openUpload(context, `${api.url}/reports`, { token, form: reportForm({ photos }) });

describe('the limit on silence', { concurrency: true }, () => {
  test('is two minutes', () => {
    assert.equal(usualLimitMs, 120_000);
  });

  test('drops an upload that stalls', async (context) => {
    const { upload, body, answer } = await openReport(context);

    upload.write(body.subarray(0, body.length / 2));

    await assert.rejects(answer, { code: 'ECONNRESET' });
  });

  test('spares an upload that takes longer but keeps moving', async (context) => {
    const { upload, body, answer } = await openReport(context);
    const pieceBytes = Math.ceil(body.length / PIECES);

    for (let start = 0; start < body.length; start += pieceBytes) {
      await setTimeout(PAUSE_MS);
      upload.write(body.subarray(start, start + pieceBytes));
    }
    upload.end();

    assert.equal((await answer).status, 201);
  });

  test('spares a WebSocket', async () => {
    const phone = await openLiveSocket(api.url);
    await setTimeout(PIECES * PAUSE_MS);

    api.app.changes.announce('alerts');

    await phone.messageAbout('alerts');
  });
});
