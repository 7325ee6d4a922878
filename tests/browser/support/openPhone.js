const REFUSED_REPORT = {
  draftId: 'unsent',
  kind: 'reports',
  values: {
    category: 'waste',
    description: 'Des gravats bloquent le chemin du lavoir.',
    photos: [],
    lat: null,
    lng: null,
    addressText: 'Chemin du lavoir',
    contactPhone: null,
  },
  corrected: false,
  createdAt: 0,
  state: 'refused',
  reason: 'bad_picture',
  failures: 0,
  notBefore: 0,
};

async function storageOf(api, as, hasUnsent) {
  if (!as) return {};
  const { token, user } = await api.signIn(as);
  return {
    'standIn.session': { current: { token, user }, endedTokens: [] },
    ...(hasUnsent && {
      'outbox:unsent': { version: 1, value: { ...REFUSED_REPORT, ownerId: user.id } },
    }),
  };
}

/** A phone-sized page on the preview, signed in `as` a test login. `errors` collects its console's. */
export async function openPhone(preview, api, { as, hasUnsent, width = 390, ...options } = {}) {
  const localStorage = Object.entries(await storageOf(api, as, hasUnsent)).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  const page = await preview.browser.newPage({
    baseURL: preview.url,
    viewport: { width, height: 800 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: preview.url, localStorage }] },
    ...options,
  });
  await page.addInitScript(`window.API_URL = ${JSON.stringify(api.url)}`);
  // The demo village links to real government forms. Nothing here may leave this computer.
  await page.route(/^https:/, (route) => route.fulfill({ contentType: 'text/html', body: '' }));

  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return { page, errors };
}

/** Opens another screen without loading the app again. */
export async function moveTo(page, href) {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestIdleCallback(resolve));
  }, href);
  await untilDrawn(page);
}

export async function untilDrawn(page) {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}
