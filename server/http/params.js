import { id } from '../../rules/fields.js';
import { z } from '../../rules/zod.js';

export const idParams = z.object({ id });

/** The options of a route whose only input is the `:id` in its address. */
export const byId = { schema: { params: idParams } };
