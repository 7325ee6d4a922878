import { id } from '../../rules/fields.js';
import { isHandled, MAX_PHOTOS } from '../../rules/reports.js';
import { z } from '../../rules/zod.js';
import { deleteRow } from '../editing/queries.js';
import { conflict, invalid, orNotFound } from '../http/errors.js';
import { preparePictures } from '../pictures.js';
import { notifyStaff } from '../push/personal.js';
import { draftBody, findByDraft, findOwnRow, lockOwnRow, submitOnce } from '../submissions.js';
import { presentReport } from './presentReports.js';
import {
  deletePhotosExcept,
  insertPhotos,
  insertReport,
  listPhotos,
  recordUpdate,
  updateReport,
} from './queries.js';
import { toReportRow } from './toReportRow.js';

const idList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(id));
const photoChoice = z.object({ keepPhotos: idList.optional() });

export function submitReport(request, reply, { fields, files }) {
  const { server: app, user } = request;
  const { draftId } = draftBody.parse(fields);
  const values = { ...toReportRow(fields), userId: user.id, draftId };

  return submitOnce(request, reply, {
    kind: 'report',
    findEarlier: (sql) => findByDraft(sql, 'reports', user, draftId),
    prepare: () => preparePictures(files),
    async store(sql, pictures) {
      const report = await insertReport(sql, values, app.now());
      await insertPhotos(sql, report.id, pictures);
      await notifyStaff(app, sql, { reportId: report.id });
      return report;
    },
  });
}

/** Refuses an edit that cannot be made, or gives the columns and the kept photos that result. */
async function checkEdit(sql, report, { fields, files }) {
  if (report.status !== 'new') throw conflict('not_editable', 'Only a new report can be edited.');
  const stored = report.approximate ? { ...report, lat: null, lng: null } : report;
  const values = toReportRow({ ...stored, ...fields });

  const photoIds = (await listPhotos(sql, [report.id])).map((photo) => photo.id);
  const { keepPhotos = photoIds } = photoChoice.parse(fields);
  const keptIds = photoIds.filter((photoId) => keepPhotos.includes(photoId));
  if (keptIds.length + files.length > MAX_PHOTOS)
    throw invalid({ photos: `tooMany:${MAX_PHOTOS}` });
  return { values, keptIds };
}

export async function editReport({ server: app, user, params }, form) {
  await checkEdit(app.sql, orNotFound(await findOwnRow(app.sql, 'reports', user, params.id)), form);
  const pictures = await preparePictures(form.files);

  // Staff may have taken the report up while its photos were prepared, so check again.
  return app.sql.begin(async (sql) => {
    const report = orNotFound(await lockOwnRow(sql, 'reports', user, params.id));
    const { values, keptIds } = await checkEdit(sql, report, form);
    await deletePhotosExcept(sql, report.id, keptIds);
    await insertPhotos(sql, report.id, pictures);
    return updateReport(sql, report.id, { ...values, updatedAt: app.now() });
  });
}

export function withdrawReport({ server: app, user, params }) {
  return app.sql.begin(async (sql) => {
    const report = orNotFound(await lockOwnRow(sql, 'reports', user, params.id));
    if (report.status !== 'new') {
      throw conflict('bad_transition', 'Only a new report can be withdrawn.');
    }
    return recordUpdate(sql, { reportId: report.id, status: 'withdrawn' }, app.now());
  });
}

export function deleteReport({ server: app, user, params }) {
  return app.sql.begin(async (sql) => {
    const report = orNotFound(await lockOwnRow(sql, 'reports', user, params.id));
    if (isHandled(await presentReport(sql, report))) {
      await updateReport(sql, report.id, { userId: null, draftId: null, contactPhone: null });
    } else {
      await deleteRow(sql, 'reports', report.id);
    }
  });
}
