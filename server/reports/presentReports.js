import { listPhotos, listUpdates } from './queries.js';

function presentPhoto({ id, reportId }) {
  const url = `/reports/${reportId}/photos/${id}`;
  return { id, url, thumbnailUrl: `${url}/thumbnail` };
}

const presentUpdate = ({ id, status, message, createdAt }) => ({ id, status, message, createdAt });

const present = (row, photos, updates) => ({
  id: row.id,
  number: row.number,
  userId: row.userId,
  draftId: row.draftId,
  category: row.category,
  description: row.description,
  photoUrls: photos.map(({ url }) => url),
  photos,
  lat: row.lat,
  lng: row.lng,
  approximate: row.approximate,
  addressText: row.addressText,
  contactPhone: row.contactPhone,
  status: row.status,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
  updates,
});

/** Reports as their author sees them, with photos and history, in the order of `rows`. */
export async function presentReports(sql, rows) {
  const ids = rows.map(({ id }) => id);
  const [photos, updates] = await Promise.all([listPhotos(sql, ids), listUpdates(sql, ids)]);
  return rows.map((row) => {
    const belongs = ({ reportId }) => reportId === row.id;
    return present(
      row,
      photos.filter(belongs).map(presentPhoto),
      updates.filter(belongs).map(presentUpdate),
    );
  });
}

export async function presentReport(sql, row) {
  const [report] = await presentReports(sql, [row]);
  return report;
}
