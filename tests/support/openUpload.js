import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Starts to send `form`, and leaves the test to write as much of its `body` as it likes.
 * `answer` gives `{ status, body }`, or rejects if the connection is lost.
 */
export async function openUpload(context, url, { token, form, method = 'POST' }) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const headers = {
    'content-type': encoded.headers.get('content-type'),
    authorization: `Bearer ${token}`,
    connection: 'keep-alive',
  };
  const upload = request(url, { method, headers, agent: false });
  context.after(() => upload.destroy());
  const answer = once(upload, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  return { upload, answer, body };
}
