import { addDays } from '../../../rules/days.js';
import { villageDay } from '../../../server/villageTime.js';
import { atTime } from './calendar.js';
import { COUNCIL_MINUTES, DRAFT_NEWS, NEWS, SCHEDULED_NEWS } from './content/news.js';
import { onePagePdf } from './onePagePdf.js';
import { multipart } from './people.js';

async function uploadScenes(staff, pictures) {
  const imageIds = {};
  for (const { scene } of NEWS.filter((item) => item.scene)) {
    imageIds[scene] ??= (
      await staff.post('/staff/pictures', multipart({ file: pictures[scene] }))
    ).id;
  }
  return imageIds;
}

function uploadMinutes(staff) {
  const pdf = onePagePdf('Compte rendu du conseil municipal', COUNCIL_MINUTES);
  const file = new File([pdf], 'Compte rendu du conseil.pdf');
  return staff.post('/staff/attachments', multipart({ file }));
}

export async function addNews(app, { staff, pictures }) {
  const today = villageDay(app.now());
  const imageIds = await uploadScenes(staff, pictures);
  const minutes = await uploadMinutes(staff);

  for (const { title, body, daysAgo, scene, hasMinutes } of NEWS) {
    await staff.post('/staff/news', {
      title,
      body,
      imageId: imageIds[scene],
      attachmentIds: hasMinutes ? [minutes.id] : [],
      status: 'published',
      publishedAt: atTime(addDays(today, -daysAgo), '10:30'),
    });
  }
  await app.sql`update news set created_at = published_at`;

  await staff.post('/staff/news', DRAFT_NEWS);
  await staff.post('/staff/news', {
    ...SCHEDULED_NEWS,
    imageId: imageIds.market,
    status: 'published',
    publishedAt: atTime(addDays(today, 3), '08:00'),
  });
}
