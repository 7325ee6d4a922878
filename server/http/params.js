import { id } from '../../rules/fields.js';
import { z } from '../../rules/zod.js';

export const idParams = z.object({ id });
