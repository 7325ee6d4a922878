import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ApiError } from '../../http/errors.js';
import { refusal } from '../refusals.js';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const CHUNK_BYTES = 8 * 1024;

/** Counts what really comes out, since a zip may lie about its sizes. */
function checkUnpackedSize(bytes) {
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    if (unpacked > MAX_UNPACKED_BYTES) throw refusal('file_too_complex');
  }
}

/** The sheets of an .xlsx file, as `{ sheet, data }`. */
export async function readWorkbook(bytes) {
  try {
    checkUnpackedSize(bytes);
    return await readExcelFile(bytes);
  } catch (error) {
    throw error instanceof ApiError ? error : refusal('unreadable_workbook');
  }
}
