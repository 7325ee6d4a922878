import { optional } from '../../rules/fields.js';
import { MAX_ATTACHMENT_BYTES } from '../../rules/publishing.js';
import { z } from '../../rules/zod.js';
import { ApiError } from '../http/errors.js';
import { acceptUploads, readUpload } from '../http/upload.js';
import { MAX_PICTURE_UPLOAD_BYTES, preparePicture } from '../pictures.js';
import { isPdf, pdfName } from './pdf.js';
import { presentAttachment, presentPicture } from './present.js';
import { insertFile } from './queries.js';

const attachmentFields = z.object({ name: optional(z.string()) });

export async function uploadRoutes(app) {
  await acceptUploads(app);
  const store = (file) => insertFile(app.sql, { ...file, lastUsedAt: app.now() });

  app.post('/staff/pictures', async (request, reply) => {
    const { file } = await readUpload(request, MAX_PICTURE_UPLOAD_BYTES);
    const { jpeg, thumbnail } = await preparePicture(file.bytes);
    reply.code(201);
    return presentPicture(await store({ kind: 'picture', bytes: jpeg, thumbnail }));
  });

  app.post('/staff/attachments', async (request, reply) => {
    const { fields, file } = await readUpload(request, MAX_ATTACHMENT_BYTES);
    if (!isPdf(file.bytes)) throw new ApiError(400, 'not_a_pdf', 'Send a whole PDF file.');
    const name = pdfName(attachmentFields.parse(fields).name ?? file.name ?? '');
    reply.code(201);
    return presentAttachment(await store({ kind: 'pdf', name, bytes: file.bytes }));
  });
}
