import { findFilesById } from './queries.js';

export const fileUrl = (id) => `/files/${id}`;

export const thumbnailUrl = (id) => `${fileUrl(id)}/thumbnail`;

export const presentPicture = ({ id }) => ({
  id,
  url: fileUrl(id),
  thumbnailUrl: thumbnailUrl(id),
});

export const presentAttachment = ({ id, name, size }) => ({ id, name, size, url: fileUrl(id) });

/** Adds their `attachments` to items that have `attachmentIds`, with one query for them all. */
export async function withAttachments(sql, items) {
  const ids = items.flatMap((item) => item.attachmentIds);
  const files = await findFilesById(sql, ids);
  return items.map((item) => ({
    ...item,
    attachments: item.attachmentIds
      .filter((id) => files.has(id))
      .map((id) => presentAttachment(files.get(id))),
  }));
}
