import { Client, errors } from 'undici';

export const MAX_IN_FLIGHT = 1000;
const TIMEOUT_MS = 10_000;

/** A gateway in front of the service may answer with a page, and then only its status counts. */
function parseJson(text) {
  try {
    return JSON.parse(text || '{}');
  } catch {
    return {};
  }
}

/** One kept connection to `origin`. `post` rejects only when no answer comes. */
export function http2Service(origin, tls, answerTimeoutMs = TIMEOUT_MS) {
  const options = {
    allowH2: true,
    pipelining: MAX_IN_FLIGHT,
    // Until the service names its own limit. APNs refuses a second stream before it has seen a key.
    maxConcurrentStreams: 1,
    connect: { ...tls, timeout: TIMEOUT_MS },
    headersTimeout: answerTimeoutMs,
    bodyTimeout: answerTimeoutMs,
  };
  let client = new Client(origin, options);

  // undici replaces a connection that closes, but keeps one that has gone silent.
  function replace(silentClient) {
    if (client !== silentClient) return;
    client = new Client(origin, options);
    silentClient.close();
  }

  async function post(path, headers, body) {
    // Without `idempotent` and `blocking`, undici sends POSTs one at a time.
    const request = { method: 'POST', path, headers, body, idempotent: true, blocking: false };
    const usedClient = client;
    const response = await usedClient.request(request).catch((error) => {
      if (error instanceof errors.HeadersTimeoutError) replace(usedClient);
      throw error;
    });
    const answer = parseJson(await response.body.text());
    return { status: response.statusCode, headers: response.headers, answer };
  }
  return { post };
}
