import contentDisposition from 'content-disposition';
import { notFound, orNotFound } from '../http/errors.js';
import { allowGuest } from '../http/guards.js';
import { idParams } from '../http/params.js';
import { fileReader } from './fileReader.js';
import { findFile } from './queries.js';

const MIME_TYPES = { picture: 'image/jpeg', pdf: 'application/pdf' };
const CACHE_FOR_A_YEAR = 'public, max-age=31536000, immutable';

// With an ASCII fallback the real name always travels as UTF-8, which every phone reads alike.
const dispositionOf = (name) =>
  contentDisposition(name, { type: 'inline', fallback: name.replace(/[^ -~]/g, '_') });

export function addDownloadRoutes(app) {
  const { sql, now } = app;
  const read = fileReader(sql);
  const options = { schema: { params: idParams }, compress: false };

  async function findAllowedFile(request) {
    const file = orNotFound(await findFile(sql, request.params.id, now()));
    if (file.isPublic) return file;
    await allowGuest(request);
    if (request.user?.role !== 'staff') throw notFound();
    return file;
  }

  function send(reply, { id, kind, name, isPublic }, { column, size }) {
    const etag = `"${id}"`;
    reply.header('etag', etag);
    if (isPublic) reply.header('cache-control', CACHE_FOR_A_YEAR);
    if (reply.request.headers['if-none-match'] === etag) return reply.code(304).send();

    if (name) reply.header('content-disposition', dispositionOf(name));
    reply.type(MIME_TYPES[kind]).header('content-length', size);
    // Fastify answers HEAD by reading the whole stream and dropping it.
    return reply.send(read({ id, column, size: reply.request.method === 'HEAD' ? 0 : size }));
  }

  app.get('/files/:id', options, async (request, reply) => {
    const file = await findAllowedFile(request);
    return send(reply, file, { column: 'bytes', size: file.size });
  });

  app.get('/files/:id/thumbnail', options, async (request, reply) => {
    const file = await findAllowedFile(request);
    if (file.kind !== 'picture') throw notFound();
    return send(reply, file, { column: 'thumbnail', size: file.thumbnailSize });
  });
}
