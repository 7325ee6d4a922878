import { MAX_PHOTOS } from '../../rules/reports.js';
import { z } from '../../rules/zod.js';
import { readUpload } from '../http/upload.js';
import { MAX_PICTURE_UPLOAD_BYTES } from '../pictures.js';

const PHOTO_LIMITS = { maxFiles: MAX_PHOTOS, maxBytes: MAX_PICTURE_UPLOAD_BYTES };

const coordinate = z.string().transform((typed) => (typed.trim() === '' ? null : Number(typed)));
const multipartFields = z.looseObject({ lat: coordinate.optional(), lng: coordinate.optional() });
const jsonFields = z.looseObject({});

/** The `fields` and photo `files` of a report, whether it was sent as multipart or as JSON. */
export async function readReportForm(request) {
  if (!request.isMultipart()) return { fields: jsonFields.parse(request.body), files: [] };
  const { fields, files } = await readUpload(request, PHOTO_LIMITS);
  return { fields: multipartFields.parse(fields), files };
}
