import { z } from '../../rules/zod.js';
import { conflict } from '../http/errors.js';

export const editBody = z.looseObject({ version: z.int32() });

export const editConflict = () =>
  conflict('edit_conflict', 'Someone else changed this item since it was read.');

/** A stored row with `changes` over it, checked as a whole so that rules across fields hold. */
export const parseEdited = (schema, stored, changes) =>
  schema.parse({ ...JSON.parse(JSON.stringify(stored)), ...changes });
