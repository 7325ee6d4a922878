import { ApiError } from './errors.js';

const FIELD_LIMITS = { fields: 20, fieldSize: 20_000 };

function toRefusal(error, { maxFiles, maxBytes }) {
  if (error.code === 'FST_FILES_LIMIT') {
    return new ApiError(400, 'too_many_files', `Send at most ${maxFiles} files.`);
  }
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError(413, 'too_large', `A file may be at most ${maxBytes / 2 ** 20} MB.`);
  }
  return new ApiError(400, 'bad_upload', 'Send a complete multipart/form-data body.');
}

/** Reads a multipart body whole: its text `fields` by name, and its `files` in order. */
export async function readUpload(request, { maxFiles, maxBytes }) {
  const limits = { ...FIELD_LIMITS, files: maxFiles, fileSize: maxBytes };
  const fields = {};
  const files = [];
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') files.push({ name: part.filename, bytes: await part.toBuffer() });
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    throw toRefusal(error, { maxFiles, maxBytes });
  }
  return { fields, files };
}
