import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import Papa from 'papaparse';
import en from '../../../locales/en.json' with { type: 'json' };
import fr from '../../../locales/fr.json' with { type: 'json' };
import { ADDRESS_ONLY, answerReport, createReport } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('reports as CSV', () => {
  let resident, staff;
  beforeEach(async () => {
    api.clock.set('2027-07-14T22:30:00Z');
    [resident, staff] = await Promise.all([api.signIn('resident'), api.signIn('staff')]);
  });

  const download = async (query = '') =>
    (await staff.get(`/staff/reports.csv${query}`)).body.toString();

  async function column(heading, query) {
    const options = { delimiter: ';', newline: '\r\n', header: true, skipEmptyLines: true };
    return Papa.parse(await download(query), options).data.map((row) => row[heading]);
  }

  test('the file starts with the mark that tells Excel it is UTF-8', async () => {
    assert.equal((await download())[0], '\ufeff');
  });

  test("the words are in the village's language unless another is asked for", async () => {
    await createReport(resident);

    assert.deepEqual(await column(fr.csv.category), [fr.reports.categories.road]);
    assert.deepEqual(await column(en.csv.status, '?language=en'), [en.reports.statuses.new]);
  });

  test("a date is the one on the village's clock", async () => {
    await createReport(resident);

    assert.deepEqual(await column(fr.csv.createdAt), ['2027-07-15 00:30']);
  });

  test('a resolved report says when it was resolved', async () => {
    const report = await createReport(resident);
    await answerReport(staff, report, { status: 'in_progress' });
    api.clock.advance({ hours: 34 });
    await answerReport(staff, report, { status: 'resolved' });

    assert.deepEqual(await column(fr.csv.resolvedAt), ['2027-07-16 10:30']);
  });

  test('a negative coordinate is a number with a decimal comma', async () => {
    await createReport(resident, { lng: -0.48 });

    assert.deepEqual(await column(fr.csv.lng), ['-0,48']);
  });

  test('a typed address gets no false coordinates', async () => {
    await createReport(resident, ADDRESS_ONLY);

    assert.deepEqual(await column(fr.csv.lat), ['']);
  });

  test('a phone number is spaced, so that Excel keeps its zero', async () => {
    await createReport(resident, { contactPhone: '0639981234' });

    assert.deepEqual(await column(fr.csv.phone), ['06 39 98 12 34']);
  });

  for (const sign of ['=', '+', '-', '@']) {
    test(`a description that starts with ${sign} is no formula`, async () => {
      await createReport(resident, { description: ` ${sign}SUM(A1:A100)` });

      assert.deepEqual(await column(fr.csv.description), [`'${sign}SUM(A1:A100)`]);
    });
  }

  test('semicolons, quotes and line breaks stay inside their cell', async () => {
    const description = 'A "deep" hole;=1+1\n=2+2';
    await createReport(resident, { description });

    assert.deepEqual(await column(fr.csv.description), [description]);
  });

  test('internal notes are left out', async () => {
    const { id } = await createReport(resident);
    const before = await download();

    await staff.create(`/staff/reports/${id}/notes`, { text: 'Order tarmac.' });

    assert.equal(await download(), before);
  });

  test("the file follows the inbox's filters", async () => {
    await createReport(resident);
    const { number } = await createReport(resident, { category: 'waste' });

    assert.deepEqual(await column(fr.csv.number, '?status=open&category=waste'), [String(number)]);
  });

  test('a long file holds every report once, oldest first', async () => {
    const stored = await api.sql`
    insert into reports (category, description, lat, lng, created_at, updated_at)
    select 'road', 'A pothole.', 0, 0, now(), now() from generate_series(1, 450)
    returning number::text`.values();

    assert.deepEqual(await column(fr.csv.number), stored.flat());
  });
});
