import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import multipart from '@fastify/multipart';
import { ApiError, invalid } from './errors.js';

const FIELD_LIMITS = { fields: 20, fieldSize: 20_000 };

const badUpload = () =>
  new ApiError(400, 'bad_upload', 'Send a complete multipart/form-data body.');
const tooLarge = (message) => new ApiError(413, 'too_large', message);
const fileTooLarge = (maxBytes) => tooLarge(`A file may be at most ${maxBytes / 2 ** 20} MB.`);

function toRefusal(error, { maxFiles, maxBytes }) {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return fileTooLarge(maxBytes);
  if (error.code === 'FST_FILES_LIMIT') {
    return new ApiError(400, 'too_many_files', `Send at most ${maxFiles} files.`);
  }
  return badUpload();
}

function valueOf({ value, valueTruncated }) {
  if (valueTruncated) throw tooLarge(`A field may be at most ${FIELD_LIMITS.fieldSize} bytes.`);
  // FormData sends each line break as two characters, which could take a text past its limit.
  return typeof value === 'string' ? value.replaceAll('\r\n', '\n') : value;
}

async function readParts(request, { maxFiles, maxBytes }, keepFile) {
  const limits = { ...FIELD_LIMITS, files: maxFiles, fileSize: maxBytes };
  const fields = {};
  const files = [];
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') {
        // Left alone, the parser reads an oversized file to its end before it complains.
        part.file.once('limit', () => part.file.destroy(fileTooLarge(maxBytes)));
        files.push(await keepFile(part));
      } else {
        fields[part.fieldname] = valueOf(part);
      }
    }
  } catch (error) {
    // A phone may read no answer until it has sent everything, so let the rest drain away.
    request.raw.unpipe().resume();
    const isDiskFailure = Boolean(error.syscall);
    throw isDiskFailure ? error : toRefusal(error, { maxFiles, maxBytes });
  }
  // The parser takes a body that was cut before its first byte for a whole, empty form.
  if (files.length + Object.keys(fields).length === 0) throw badUpload();
  return { fields, files };
}

/** For the plugins that take uploads. Its hooks would slow every other route. */
export const acceptUploads = (app) => app.register(multipart);

/** Reads a multipart body into memory: its text `fields` by name, and its one `file`. */
export async function readUpload(request, maxBytes) {
  const { fields, files } = await readParts(request, { maxFiles: 1, maxBytes }, async (part) => ({
    name: part.filename,
    bytes: await part.toBuffer(),
  }));
  if (files.length === 0) throw invalid({ file: 'required' });
  return { fields, file: files[0] };
}

/**
 * For uploads that many people send at once. Calls `work({ fields, files })` while the files wait
 * on disk, each with a `read()` that gives its bytes.
 */
export async function withUploadOnDisk(request, limits, work) {
  const handles = [];

  async function keepOnDisk(part) {
    const path = join(tmpdir(), `village-civic-${randomUUID()}`);
    const handle = await open(path, 'wx+', 0o600);
    handles.push(handle);
    // With no name it lasts only while it is open, so a killed server leaves no photo behind.
    await unlink(path);
    await handle.writeFile(part.file);
    return { read: () => readFromStart(handle) };
  }

  try {
    return await work(await readParts(request, limits, keepOnDisk));
  } finally {
    await Promise.all(handles.map((handle) => handle.close()));
  }
}

async function readFromStart(handle) {
  const { size } = await handle.stat();
  const { buffer } = await handle.read(Buffer.alloc(size), { position: 0 });
  return buffer;
}
