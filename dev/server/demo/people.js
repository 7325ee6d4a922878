import { TEST_LOGIN_PREFIX } from '../testLogins.js';

/** Calls the API's real routes as one person, or as a guest, and throws at any refusal. */
export function callerOf(app, token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const call = (method) => async (url, payload) => {
    const response = await app.inject({ method, url, payload, headers });
    if (response.statusCode >= 400) throw new Error(`${method} ${url}: ${response.body}`);
    return response.body ? response.json() : null;
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH') };
}

export async function signIn(app, login) {
  const identityToken = TEST_LOGIN_PREFIX + login;
  const { token } = await callerOf(app).post('/auth/google', { identityToken });
  return callerOf(app, token);
}

export function multipart(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  return form;
}
