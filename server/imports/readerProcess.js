import { readFile } from './readFile.js';

process.on('message', async ({ kind, bytes, options }) => {
  try {
    process.send({ result: await readFile(kind, bytes, options) });
  } catch ({ statusCode, code, message, fields, stack }) {
    process.send({ error: { statusCode, code, message, fields, stack } });
  }
});
