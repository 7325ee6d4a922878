import { addAlerts } from './addAlerts.js';
import { addContent } from './addContent.js';
import { addIdeas } from './addIdeas.js';
import { addNews } from './addNews.js';
import { addPolls } from './addPolls.js';
import { addReports } from './addReports.js';
import { addMissedSearches, addPhones, addResidents } from './addResidents.js';
import { signIn } from './people.js';
import { drawPictures } from './pictures/drawPictures.js';

/**
 * Fills an empty database with Val-sur-Orne, a village that does not exist, dated from today.
 * Its phone numbers are in the ranges that ARCEP keeps for fiction.
 */
export async function addDemoVillage(app) {
  const people = { staff: await signIn(app, 'staff'), ...(await addResidents(app)) };
  const [pictures] = await Promise.all([drawPictures(), addContent(app, people)]);
  await Promise.all([
    addNews(app, { ...people, pictures }),
    addReports(app, { ...people, pictures }),
    addIdeas(app, people),
    addPolls(app, people),
    addAlerts(app, people),
    addMissedSearches(app),
  ]);
  // Phones come last, so that a year of replies is not pushed to them.
  await addPhones(app, people);
  await app.sql`update quota_uses set used_at = used_at - interval '2 days'`;
}
