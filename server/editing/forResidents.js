/** An item without the fields that only its editors need. */
export function forResidents(item) {
  const { version, authorId, createdAt, imageId, attachmentIds, ...shown } = item;
  return shown;
}
