import axios from 'axios/dist/node/axios.cjs';

const sendOverHttp = axios.getAdapter('http');
const noAnswer = (code) => Promise.reject(new axios.AxiosError('No answer', code));

/** What can go wrong with a call. Each gets the function that really sends it. */
export const FAULTS = {
  unreachable: () => noAnswer('ERR_NETWORK'),
  timeOut: () => noAnswer('ECONNABORTED'),
  lostAnswer: (send) => send().then(FAULTS.unreachable),
  silence: () => new Promise(() => {}),
  serverError: () =>
    Promise.reject({
      response: { status: 500, headers: {}, data: { error: { code: 'server_error' } } },
    }),
};

/** Real HTTP to the API, over a connection that a test can cut or spoil. */
export function testNetwork(baseURL) {
  const listeners = new Set();
  const calls = [];
  let hasSignal = true;
  let faults = [];

  async function adapter(config) {
    const call = { request: `${config.method.toUpperCase()} ${config.url}`, config };
    calls.push(call);
    const fault = hasSignal
      ? faults.find(({ pattern }) => pattern.test(call.request))?.fault
      : FAULTS.unreachable;
    const response = await (fault ? fault(() => sendOverHttp(config)) : sendOverHttp(config));
    call.status = response.status;
    return response;
  }

  function setSignal(value) {
    hasSignal = value;
    listeners.forEach((listener) => listener(value));
  }

  return {
    http: axios.create({ baseURL, adapter, proxy: false }),
    watch(listener) {
      listeners.add(listener);
      listener(hasSignal);
      return () => listeners.delete(listener);
    },

    calls,
    goOffline: () => setSignal(false),
    goOnline: () => setSignal(true),
    /** Until `mend`, calls that match `pattern`, such as /POST \/reports/, suffer `fault`. */
    spoil: (pattern, fault) => faults.push({ pattern, fault }),
    mend() {
      faults = [];
    },
  };
}
