// Takes a picture of every screen, into screenshots/. docs/development.md lists the options.
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { addDemoVillage } from '../../dev/server/demo/index.js';
import { startApi } from '../support/startApi.js';
import { enlargeText, overflowingTexts } from './support/layoutFaults.js';
import { stretchTexts } from './support/longestTexts.js';
import { openPhone, untilDrawn } from './support/openPhone.js';
import { startPreview } from './support/preview.js';
import { hrefOf, SCREENS } from './support/screens.js';

const TALLEST = 3000;
const SETTLE_MS = 400;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    states: { type: 'string', default: 'usual' },
    widths: { type: 'string', default: '320,390' },
    language: { type: 'string', default: 'fr' },
  },
});
const states = options.states.split(',');

const serverError = {
  status: 500,
  headers: { 'access-control-allow-origin': '*' },
  json: { error: { code: 'server_error' } },
};

async function showInState(page, api, href, state) {
  if (state === 'loading') await page.route(`${api.url}/**`, () => {});
  if (state === 'error') await page.route(`${api.url}/**`, (route) => route.fulfill(serverError));
  await page.goto(href);
  await (state === 'loading' ? page.getByRole('heading').first().waitFor() : untilDrawn(page));
  await page.waitForTimeout(SETTLE_MS);
  if (state === 'offline') await page.context().setOffline(true);
  if (state === 'large-text') await enlargeText(page);
}

async function growToContent(page, width) {
  const hidden = await page.evaluate(() => {
    const shown = [...document.querySelectorAll('div')].filter(
      (box) => getComputedStyle(box).overflowY === 'auto',
    );
    return Math.max(0, ...shown.map((box) => box.scrollHeight - box.clientHeight));
  });
  await page.setViewportSize({
    width,
    height: Math.min(page.viewportSize().height + hidden, TALLEST),
  });
  await page.waitForTimeout(SETTLE_MS);
}

async function shoot(preview, api, { screen, state, width }) {
  const href = await hrefOf(screen, api);
  if (!href) return;
  const hasUnsent = screen.as === 'resident' && state !== 'empty';
  const { page, errors } = await openPhone(preview, api, {
    as: screen.as,
    hasUnsent,
    width,
    locale: options.language,
  });
  await showInState(page, api, href, state);
  await growToContent(page, width);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS / 2);
    await page.screenshot({
      path: `screenshots/${state}-${width}-${colorScheme}/${screen.name}.png`,
    });
  }
  const faults = [
    ...(await overflowingTexts(page)).map((text) => `sticks out: ${text}`),
    ...(state === 'usual' ? errors : []),
  ];
  for (const fault of faults) console.log(`${screen.name} (${state}, ${width}): ${fault}`);
  await page.close();
}

const preview = await startPreview();
const screens = SCREENS.filter(({ name }) => new RegExp(options.only).test(name));
for (const state of states) {
  const api = await startApi();
  if (state !== 'empty') await addDemoVillage(api.app);
  if (state === 'longest') await stretchTexts(api);
  const shots = options.widths
    .split(',')
    .flatMap((width) => screens.map((screen) => ({ screen, state, width: Number(width) })));
  await pLimit(4).map(shots, (shot) =>
    shoot(preview, api, shot).catch((error) => {
      console.error(`${shot.screen.name} (${state}): ${error.message}`);
      process.exitCode = 1;
    }),
  );
  await api.stop();
}
await preview.stop();
