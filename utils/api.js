const JSON_TIMEOUT_MS = 10_000;
const UPLOAD_STALL_MS = 60_000;

/** A call that failed. It has a `status` only when the API itself answered. */
export class RequestError extends Error {
  constructor({ code, status, fields, retryAfterSeconds }) {
    super(code);
    Object.assign(this, { code, status, fields, retryAfterSeconds });
  }
}

/** The API said no, and would say no again. Anything else is worth another try. */
export const isRefusal = (error) => error.status >= 400 && error.status < 500;

/** A refusal to show where it happened. The end of a session leads to Sign in instead. */
export const isRefusalToShow = (error) => isRefusal(error) && error.code !== 'unauthorized';

// A maintenance page can come with a 200, and must not pass for a receipt.
const isWebPage = ({ headers }) => headers?.['content-type']?.startsWith('text/html');

// Android reports a time-out as a network error whose text is "timeout".
const isTooSlow = ({ code, request }) =>
  ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'].includes(code) ||
  request?.responseText === 'timeout';

function toRequestError(cause) {
  const { response } = cause;
  if (response?.data?.error?.code) {
    const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
    return new RequestError({ ...response.data.error, status: response.status, retryAfterSeconds });
  }
  // From here on, any answer came from a proxy in front of the API.
  if (response?.status === 413) return new RequestError({ code: 'too_large', status: 413 });
  return new RequestError({ code: isTooSlow(cause) ? 'too_slow' : 'unreachable' });
}

/**
 * The one way to the API. A client belongs to one session for life, so nothing that was started
 * for one person can be sent as the next.
 */
export function createApi(http, { token, onReach, onSessionEnded, onRoleLost }) {
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};

  async function request({ headers, ...config }) {
    try {
      const response = await http.request({
        timeout: JSON_TIMEOUT_MS,
        headers: { ...authorization, ...headers },
        validateStatus: (status) => status < 400,
        ...config,
      });
      if (isWebPage(response)) throw new Error('A proxy answered in place of the API.');
      onReach?.(true);
      return response;
    } catch (cause) {
      const error = toRequestError(cause);
      onReach?.(error.status !== undefined);
      if (error.code === 'unauthorized') onSessionEnded?.();
      if (error.code === 'forbidden') onRoleLost?.();
      throw error;
    }
  }

  /** An upload may take as long as it needs, so long as it keeps moving. */
  async function upload(method, url, data, onProgress) {
    const controller = new AbortController();
    let stallTimer;
    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => controller.abort(), UPLOAD_STALL_MS);
    }
    function onUploadProgress({ progress = 0 }) {
      restartStallTimer();
      onProgress?.(progress);
    }

    restartStallTimer();
    try {
      const headers = data instanceof FormData ? { 'Content-Type': 'multipart/form-data' } : {};
      return await request({
        method,
        url,
        data,
        headers,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress,
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  const bodyOf = async (method, url, data) => (await request({ method, url, data })).data;

  return {
    request,
    upload,
    get: (path) => bodyOf('get', path),
    post: (path, body = {}) => bodyOf('post', path, body),
    put: (path, body) => bodyOf('put', path, body),
    patch: (path, body) => bodyOf('patch', path, body),
    delete: (path, body) => bodyOf('delete', path, body),
    urlOf: (path) => http.defaults.baseURL + path,
    authorization,
  };
}
