import { collectionArea } from '../../rules/collections.js';
import { DIRECTORY_TYPES } from '../../rules/directory.js';
import { eventSchema } from '../../rules/events.js';
import { optional } from '../../rules/fields.js';
import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from '../../rules/imports.js';
import { schoolName } from '../../rules/menus.js';
import { village } from '../../rules/village.js';
import { z } from '../../rules/zod.js';
import { invalid } from '../http/errors.js';
import { acceptUploads, readUpload } from '../http/upload.js';
import { villageDay } from '../villageTime.js';
import { MAX_CONFIRM_BYTES } from './limits.js';
import { openReader } from './openReader.js';
import { STORES } from './stores/index.js';
import { TEMPLATE_LANGUAGES, templateOf } from './templates.js';

function parseColumns(json) {
  try {
    return JSON.parse(json || '{}');
  } catch {
    throw invalid({ columns: 'invalid' });
  }
}

const previewFields = (kind) =>
  z.object({
    school: optional(schoolName),
    type: optional(z.enum(DIRECTORY_TYPES)),
    category: eventSchema.shape.category,
    area: collectionArea,
    columns: z.partialRecord(z.enum(IMPORT_FIELDS[kind] ?? []), z.string().nullable()),
  });

const confirmBody = z.object({ items: z.array(z.unknown()).max(MAX_IMPORT_ROWS) });
const templateQuery = z.object({ language: z.enum(TEMPLATE_LANGUAGES).catch(village.language) });

function addImportRoutes(app, kind, reader) {
  const { sql, now, changes } = app;
  const url = `/staff/imports/${kind}`;
  const fieldsSchema = previewFields(kind);

  app.post(url, async (request) => {
    const { fields, file } = await readUpload(request, MAX_IMPORT_BYTES);
    const options = fieldsSchema.parse({ ...fields, columns: parseColumns(fields.columns) });
    const { entries, ...found } = await reader.read(kind, file.bytes, { ...options, now: now() });
    const { items, problems } = await STORES[kind].preview(sql, entries);
    return { items, ...found, problems: [...found.problems, ...problems] };
  });

  app.post(
    `${url}/confirm`,
    { bodyLimit: MAX_CONFIRM_BYTES, schema: { body: confirmBody } },
    async ({ body }) => {
      const counts = await STORES[kind].confirm(sql, body.items);
      changes.announce(kind);
      return counts;
    },
  );

  app.get(`${url}/template`, { schema: { querystring: templateQuery } }, async ({ query }) =>
    templateOf(kind, query.language, villageDay(now())),
  );
}

export async function importRoutes(app) {
  await acceptUploads(app);
  const reader = openReader();
  app.addHook('onClose', async () => reader.stop());
  for (const kind of IMPORT_KINDS) addImportRoutes(app, kind, reader);
}
