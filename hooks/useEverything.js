import { useTranslation } from 'react-i18next';
import { nationalNumbers, withoutNational } from '../utils/emergencyNumbers';
import { valuesInUse } from '../utils/lists';
import { useRead } from './useRead';

const inGroups = (lists) =>
  Object.entries(lists).flatMap(([group, items = []]) => items.map((item) => ({ ...item, group })));

/** All that the top bar's search looks through, each with its `group`, and any read still `missing`. */
export function useEverything() {
  const { t, i18n } = useTranslation();
  const news = useRead('/news');
  const info = useRead('/info');
  const events = useRead('/events');
  const directory = useRead('/directory');
  const localNumbers = useRead('/emergency').data?.items;
  const collections = useRead('/collections').data?.items;

  const numbers = [...nationalNumbers(i18n.language), ...withoutNational(localNumbers ?? [])];
  const items = inGroups({
    emergency: numbers.map((entry) => ({
      ...entry,
      name: entry.label,
      category: t('emergency.title'),
    })),
    screens: [
      { id: '/screens/canteen', title: t('canteen.title') },
      {
        id: '/screens/collections',
        title: t('collections.title'),
        category: valuesInUse(collections, 'label').join(', '),
      },
      { id: '/screens/town-hall', title: t('townHall.yours'), category: t('fields.hours') },
    ],
    info: info.data?.items,
    events: events.data?.items,
    news: news.data?.items,
    directory: directory.data?.items,
  });
  return { items, missing: [news, info, events, directory].find((read) => !read.data) };
}
