import sharp from 'sharp';
import { onePagePdf } from '../../dev/server/demo/onePagePdf.js';
import { formOf } from './client.js';

export const PDF = onePagePdf('Minutes', ['The council met.']);

export const uploadPdf = (staff, fields) =>
  staff.create('/staff/attachments', formOf({ file: PDF, ...fields }));

export async function uploadPicture(staff) {
  const create = { width: 2000, height: 200, channels: 3, background: 'green' };
  return staff.create(
    '/staff/pictures',
    formOf({ file: await sharp({ create }).png().toBuffer() }),
  );
}
