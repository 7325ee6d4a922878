import { randomUUID } from 'expo-crypto';
import { z } from '../rules/zod';

export const formValuesSchema = z.looseObject({ photos: z.array(z.looseObject({})).optional() });

/** A draft as it is stored on the phone. */
export const draftSchema = z.object({
  id: z.string(),
  values: formValuesSchema,
  triedVersions: z.array(z.string()),
});

/** The photos on the phone that a form's values use. */
export const photoNamesIn = (values) => (values.photos ?? []).flatMap((photo) => photo.name ?? []);

/**
 * The draft that the shelf holds under `name`, or a new one. Its `id` is stored with it, so the
 * server recognises a second try even after the app was killed.
 */
export function openDraft(drafts, name) {
  const stored = drafts.get(name);
  const id = stored?.id ?? randomUUID();
  const triedVersions = new Set(stored?.triedVersions);

  return {
    id,
    restoredValues: stored?.values,
    keep: (values) => drafts.set(name, { id, values, triedVersions: [...triedVersions] }),
    forget: () => drafts.remove(name),
    noteTry: (values) => triedVersions.add(JSON.stringify(values)),
    /** A try that seemed to fail may have left its version on the server. */
    changedBetweenTries: () => triedVersions.size > 1,
  };
}
