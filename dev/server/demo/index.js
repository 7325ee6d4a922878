import { addContent } from './addContent.js';
import { addNews } from './addNews.js';
import { signIn } from './people.js';
import { drawPictures } from './pictures/drawPictures.js';

/**
 * Fills an empty database with Val-sur-Orne, a village that does not exist, dated from today.
 * Its phone numbers are in the ranges that ARCEP keeps for fiction.
 */
export async function addDemoVillage(app) {
  const staff = await signIn(app, 'staff');
  const [pictures] = await Promise.all([drawPictures(), addContent(app, { staff })]);
  await addNews(app, { staff, pictures });
}
