import { invalid } from '../http/errors.js';
import { findFilesById } from './queries.js';

/** Refuses an item whose picture is not a stored picture, or an attachment not a stored PDF. */
export async function checkFileIds(sql, { imageId, attachmentIds }) {
  const pictureIds = imageId ? [imageId] : [];
  const files = await findFilesById(sql, [...pictureIds, ...attachmentIds]);
  const areAll = (kind, ids) => ids.every((id) => files.get(id)?.kind === kind);

  if (!areAll('picture', pictureIds)) throw invalid({ imageId: 'unknownFile' });
  if (!areAll('pdf', attachmentIds)) throw invalid({ attachmentIds: 'unknownFile' });
}
