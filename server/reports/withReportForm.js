import { MAX_PHOTOS } from '../../rules/reports.js';
import { z } from '../../rules/zod.js';
import { withUploadOnDisk } from '../http/upload.js';
import { MAX_PICTURE_UPLOAD_BYTES } from '../pictures.js';

const PHOTO_LIMITS = { maxFiles: MAX_PHOTOS, maxBytes: MAX_PICTURE_UPLOAD_BYTES };

const coordinate = z.string().transform((typed) => (typed.trim() === '' ? null : Number(typed)));
const multipartFields = z.looseObject({ lat: coordinate.optional(), lng: coordinate.optional() });
const jsonFields = z.looseObject({});

/** Calls `work` with a report's `fields` and photo `files`, whether sent as multipart or as JSON. */
export function withReportForm(request, work) {
  if (!request.isMultipart()) return work({ fields: jsonFields.parse(request.body), files: [] });
  return withUploadOnDisk(request, PHOTO_LIMITS, ({ fields, files }) =>
    work({ fields: multipartFields.parse(fields), files }),
  );
}
