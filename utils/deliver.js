import { RequestError } from './api';

async function reportBody({ photos: chosen, ...fields }, photos) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value ?? ''));
  for (const { name } of chosen.filter((photo) => photo.name)) {
    body.append('photos', await photos.partOf(name));
  }
  return body;
}

/** In a report's values, a photo has a `name` while it is on the phone and an `id` once stored. */
export async function editReport({ api, photos, onProgress }, id, values) {
  const keepPhotos = values.photos.flatMap((photo) => photo.id ?? []).join(',');
  const body = await reportBody({ ...values, keepPhotos }, photos);
  await api.upload('patch', `/reports/${id}`, body, onProgress);
}

const CALLS = {
  reports: {
    create: async ({ api, photos, onProgress }, values) =>
      api.upload('post', '/reports', await reportBody(values, photos), onProgress),
    edit: editReport,
  },
  ideas: {
    create: ({ api }, values) => api.request({ method: 'post', url: '/ideas', data: values }),
    edit: ({ api }, id, values) => api.patch(`/ideas/${id}`, values),
  },
};

/** Sends one outbox item. It is safe to repeat: the server knows a draft by its id. */
export async function deliver(means, { kind, draftId, values, corrected }) {
  const { status, data } = await CALLS[kind].create(means, { ...values, draftId });
  const wasStoredBefore = status === 200;
  if (!wasStoredBefore || !corrected) return;

  await CALLS[kind].edit(means, data.id, values).catch((error) => {
    if (error.code !== 'not_editable') throw error;
    throw new RequestError({ code: 'correction_too_late', status: error.status });
  });
}
