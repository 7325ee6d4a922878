import { fileUrl, thumbnailUrl, withAttachments } from '../files/present.js';

const withPicture = (item) => ({
  ...item,
  imageUrl: item.imageId && fileUrl(item.imageId),
  thumbnailUrl: item.imageId && thumbnailUrl(item.imageId),
});

export const presentNews = (sql, rows) => withAttachments(sql, rows.map(withPicture));

export async function presentNewsItem(sql, row) {
  const [item] = await presentNews(sql, [row]);
  return item;
}
