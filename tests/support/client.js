/**
 * Calls the API as one person. A call gives `{ status, headers, body }` and never throws for a
 * refusal; `create` is for setting a scene, and does.
 */
export function clientOf(baseUrl, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson ? JSON.parse(bytes) : bytes,
    };
  }

  return {
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body, headers) => call('POST', path, body, headers),
    put: (path, body, headers) => call('PUT', path, body, headers),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path, body) => call('DELETE', path, body),
    async create(path, body) {
      const response = await call('POST', path, body);
      if (response.status >= 400) throw new Error(`POST ${path}: ${JSON.stringify(response.body)}`);
      return response.body;
    },
  };
}

/** A client signed in with the test login `dev:NAME`, with its `user` and `token`. */
export async function signIn(baseUrl, name) {
  const { token, user } = await clientOf(baseUrl).create('/auth/google', {
    identityToken: `dev:${name}`,
  });
  return { ...clientOf(baseUrl, token), token, user };
}

/** A multipart body. A Buffer or a File becomes a file part, and an array repeats its field. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values ?? []].flat()) {
      form.append(name, Buffer.isBuffer(value) ? new File([value], name) : value);
    }
  }
  return form;
}
