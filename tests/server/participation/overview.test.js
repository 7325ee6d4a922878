import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { answerReport, atOnce, createReport } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('overview', () => {
  let resident, staff;
  beforeEach(async () => {
    api.clock.set('2027-01-31T23:30:00Z');
    [resident, staff] = await Promise.all([api.signIn('resident'), api.signIn('staff')]);
  });

  const overview = async () => (await staff.get('/staff/overview')).body;

  async function resolveAReportAfter(hours) {
    const report = await createReport(resident);
    await answerReport(staff, report, { status: 'in_progress' });
    api.clock.advance({ hours });
    return answerReport(staff, report, { status: 'resolved' });
  }

  test('the overview counts what is waiting', async () => {
    const [taken, rejected] = await atOnce(3, () => createReport(resident));
    await answerReport(staff, taken, { status: 'acknowledged' });
    await answerReport(staff, rejected, { status: 'rejected', message: 'A private road.' });
    const idea = { title: 'A bench', text: 'Walkers have nowhere to rest.', theme: 'other' };
    await resident.create('/ideas', { ...idea, draftId: 'bench' });

    assert.deepEqual((await overview()).waiting, { newReports: 1, openReports: 2, ideas: 1 });
  });

  test('the chart has twelve months, oldest first, even with no report', async () => {
    const months = (await overview()).reportsByMonth.map(({ month }) => month);

    assert.deepEqual([months.length, months[0], months.at(-1)], [12, '2026-03', '2027-02']);
  });

  test("a report counts in the month of the village's clock", async () => {
    await createReport(resident, { category: 'waste' });

    assert.deepEqual((await overview()).reportsByMonth.at(-1), {
      month: '2027-02',
      counts: { road: 0, animal: 0, object: 0, lighting: 0, waste: 1, other: 0 },
    });
  });

  test('there is no time to resolve until a report is resolved', async () => {
    await createReport(resident);

    assert.equal((await overview()).medianHoursToResolve, null);
  });

  test('the time to resolve is the median', async () => {
    for (const hours of [1, 4, 100]) await resolveAReportAfter(hours);

    assert.equal((await overview()).medianHoursToResolve, 4);
  });

  test('a reply after the resolution does not lengthen the time to resolve', async () => {
    const report = await resolveAReportAfter(4);
    api.clock.advance({ hours: 50 });

    await answerReport(staff, report, { message: 'The markings are repainted too.' });

    assert.equal((await overview()).medianHoursToResolve, 4);
  });

  test('the overview counts the phones that each topic reaches', async () => {
    await api.guest.put('/devices', { pushToken: 'ab'.repeat(32), platform: 'ios', topics: [] });

    const { reach } = await overview();

    assert.deepEqual([reach.general, reach.weather], [1, 0]);
  });

  test('a search within one segment of the directory is not counted as missed', async () => {
    await api.guest.create('/searches', { query: 'pharmacie', section: 'shop', resultCount: 0 });

    assert.deepEqual((await overview()).missedSearches, []);
  });

  test('searches that found nothing are counted whatever their case and accents', async () => {
    const search = (query, resultCount) =>
      api.guest.create('/searches', { query, section: 'all', resultCount });
    for (const query of ['piscine', 'crèche', 'CRECHE', 'crèche']) await search(query, 0);
    await search('boulangerie', 1);

    assert.deepEqual((await overview()).missedSearches, [
      { query: 'crèche', count: 3 },
      { query: 'piscine', count: 1 },
    ]);
  });
});
