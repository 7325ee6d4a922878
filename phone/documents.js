import { getDocumentAsync } from 'expo-document-picker';

// Phones disagree on the type of a CSV or calendar file, so `any` filters nothing.
const TYPES = { pdf: 'application/pdf', any: '*/*' };

export const documents = {
  async pick(kind) {
    const { canceled, assets } = await getDocumentAsync({ type: TYPES[kind] });
    if (canceled) return null;
    const [{ uri, name, size, mimeType }] = assets;
    // Android cannot upload a part that has no type.
    return { name, size, part: { uri, name, type: mimeType ?? 'application/octet-stream' } };
  },
};
