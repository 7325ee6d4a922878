import { createApi } from '../../utils/api';

/** An upload that moves and ends only when the test says so. */
function startUpload() {
  const upload = {};
  const request = ({ signal, timeout, onUploadProgress }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject({ code: 'ERR_CANCELED' }));
      if (timeout) setTimeout(() => reject({ code: 'ECONNABORTED' }), timeout);
      upload.reach = (progress) => onUploadProgress({ progress });
      upload.answer = resolve;
    });
  upload.result = createApi({ request }, {}).upload('post', '/reports', {});
  return upload;
}

const failingWith = (failure, options = {}) =>
  createApi({ request: () => Promise.reject(failure) }, options);

beforeEach(() => jest.useFakeTimers());

test('an upload may take minutes while it keeps moving', async () => {
  const upload = startUpload();

  for (const progress of [0.3, 0.6, 1]) {
    jest.advanceTimersByTime(59_000);
    upload.reach(progress);
  }
  upload.answer({ status: 201 });

  await expect(upload.result).resolves.toEqual({ status: 201 });
});

test('an upload fails after 60 seconds without progress', async () => {
  const upload = startUpload();
  upload.reach(0.3);

  jest.advanceTimersByTime(60_000);
  upload.answer({ status: 201 });

  await expect(upload.result).rejects.toMatchObject({ code: 'too_slow' });
});

test('any other call is given 10 seconds', async () => {
  const request = jest.fn(async () => ({}));

  await createApi({ request }, {}).post('/ideas');

  expect(request.mock.lastCall[0].timeout).toBe(10_000);
});

test("Android's time-out counts as too slow, not as unreachable", async () => {
  const api = failingWith({ code: 'ERR_NETWORK', request: { responseText: 'timeout' } });

  await expect(api.get('/news')).rejects.toMatchObject({ code: 'too_slow' });
});

test("a proxy's error page means that the server is out of reach", async () => {
  const api = failingWith({ response: { status: 502, data: '<h1>Bad Gateway</h1>' } });

  await expect(api.get('/news')).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  ['a network error', { code: 'ERR_NETWORK' }],
  ["a proxy's 401", { response: { status: 401, data: 'Log in to the hotspot' } }],
])('%s never ends the session', async (_, failure) => {
  const onSessionEnded = jest.fn();

  await expect(failingWith(failure, { onSessionEnded }).get('/me')).rejects.toThrow();

  expect(onSessionEnded).not.toHaveBeenCalled();
});
