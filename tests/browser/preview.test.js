import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import { addDemoVillage } from '../../dev/server/demo/index.js';
import { jpeg } from '../support/pictures.js';
import { startApi } from '../support/startApi.js';
import { accessibilityFaults } from './support/accessibilityFaults.js';
import { moveTo, openPhone, untilDrawn } from './support/openPhone.js';
import { startPreview } from './support/preview.js';
import { hrefOf, SCREENS } from './support/screens.js';

const [preview, api] = await Promise.all([startPreview(), startApi()]);
after(() => preview.stop().then(api.stop));
await addDemoVillage(api.app);

async function open(context, href, options) {
  const phone = await openPhone(preview, api, options);
  context.after(() => phone.page.close());
  await phone.page.goto(href);
  await untilDrawn(phone.page);
  return {
    ...phone,
    tap: (name, role = 'button') =>
      phone.page.getByRole(role, { name, exact: true }).first().click(),
  };
}

describe('in the preview, with no error in the console', () => {
  test('a guest signs in and sends a report with a photo and a pin', async (context) => {
    const { page, tap, errors } = await open(context, '/');
    await tap('Report', 'tab');
    await tap('Waste', 'radio');
    await page.getByLabel('Description').fill('A mattress was left by the wash-house.');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Gallery')]);
    await chooser.setFiles({ name: 'mattress.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
    await page.getByText('Photos · 1 of 3').waitFor();
    await tap('Place the pin');
    await page.getByLabel('Map on which to place the pin').click();
    await tap('Confirm this place');
    await tap('Send');
    await tap('Test resident');

    await tap('Send');

    await page.getByRole('button', { name: /A mattress was left/ }).waitFor();
    assert.deepEqual(errors, []);
  });

  test("news that the clerk publishes appears on a resident's open Home", async (context) => {
    const resident = await open(context, '/', { viewport: { width: 390, height: 1400 } });
    const clerk = await open(context, '/staff/news', { as: 'staff' });
    await clerk.tap('New news item');
    await clerk.page.getByLabel('Title').fill('The library has new hours');
    await clerk.page.getByLabel('Text', { exact: true }).fill('It now opens on Saturdays.');

    await clerk.tap('Save');

    await resident.page.getByText('The library has new hours').waitFor();
    assert.deepEqual([...resident.errors, ...clerk.errors], []);
  });

  test('a search leads to a directory entry', async (context) => {
    const { page, tap, errors } = await open(context, '/');
    await tap('Search');
    await page.getByRole('searchbox').pressSequentially('coeur');

    await tap(/Chorale À Cœur/);

    await page.getByRole('heading', { name: /Chorale À Cœur/ }).waitFor();
    assert.deepEqual(errors, []);
  });
});

test('every route is among the screens that are checked', async () => {
  const routes = (await readdir('app', { recursive: true }))
    .filter((file) => file.endsWith('.jsx') && !/_layout|\+not-found/.test(file))
    .map((file) => `/${file}`.replace(/\/\(main\)|(\/index)?\.jsx$/g, '') || '/');

  assert.deepEqual(
    routes.filter((route) => !SCREENS.some((screen) => screen.route === route)),
    [],
  );
});

for (const as of [undefined, 'resident', 'staff']) {
  test(`for ${as ?? 'guest'}, axe finds no serious or critical fault`, async (context) => {
    const { page } = await open(context, '/', { as, hasUnsent: true });

    for (const screen of SCREENS.filter((candidate) => candidate.as === as)) {
      await context.test(`on ${screen.name}`, async () => {
        await moveTo(page, await hrefOf(screen, api));

        assert.deepEqual(await accessibilityFaults(page), []);
      });
    }
  });
}
