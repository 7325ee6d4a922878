import { stringify } from 'csv-stringify/sync';
import { addDays, mondayOf } from '../../rules/days.js';
import { calendarTime, writeCalendar } from '../feeds/writeCalendar.js';

const EXAMPLES = {
  en: {
    separator: ',',
    menus: (date) => ({
      Date: date,
      School: 'Example school',
      Starter: 'Grated carrots',
      Main: 'Fillet of hake',
      Side: 'Rice',
      Cheese: 'Camembert',
      Dessert: 'Apple',
      Allergens: 'fish, milk',
    }),
    directory: () => ({
      Name: 'Example bakery',
      'Type (association, shop, business or health)': 'shop',
      Category: 'Bakery',
      Description: 'Bread and pastries',
      Address: '1 Church Square',
      Phone: '02 61 91 00 00',
      Website: 'example.com',
      Hours: 'Tuesday to Sunday, 7:00 to 13:00',
      Latitude: '',
      Longitude: '',
    }),
    events: { summary: 'Example event' },
    collections: { summary: 'Example collection', rule: { freq: 'WEEKLY', interval: 2 } },
  },
  fr: {
    separator: ';',
    menus: (date) => ({
      Date: date,
      École: 'École exemple',
      Entrée: 'Carottes râpées',
      Plat: 'Filet de colin',
      Garniture: 'Riz',
      Fromage: 'Camembert',
      Dessert: 'Pomme',
      Allergènes: 'poisson, lait',
    }),
    directory: () => ({
      Nom: 'Boulangerie exemple',
      'Type (association, commerce, entreprise ou santé)': 'commerce',
      Catégorie: 'Boulangerie',
      Description: 'Pains et viennoiseries',
      Adresse: '1 place de l’Église',
      Téléphone: '02 61 91 00 00',
      'Site web': 'example.com',
      Horaires: 'Du mardi au dimanche, de 7 h à 13 h',
      Latitude: '',
      Longitude: '',
    }),
    events: { summary: 'Événement exemple' },
    collections: { summary: 'Collecte exemple', rule: { freq: 'WEEKLY', interval: 2 } },
  },
};

export const TEMPLATE_LANGUAGES = Object.keys(EXAMPLES);

/** A file to start from, with one example dated next Monday. */
export function templateOf(kind, language, today) {
  const { [kind]: example, separator } = EXAMPLES[language];
  const monday = addDays(mondayOf(today), 7);
  if (kind === 'events' || kind === 'collections') {
    const { summary, rule = null } = example;
    const event = [
      ['uid', 'text', `example-${kind}`],
      ['dtstamp', 'date-time', calendarTime(new Date(today))],
      ['dtstart', 'date', monday],
      ['summary', 'text', summary],
      ['rrule', 'recur', rule],
    ];
    return {
      name: `${kind}.ics`,
      mimeType: 'text/calendar',
      text: writeCalendar(summary, [event]),
    };
  }
  // Without the byte-order mark, Excel would garble the accents.
  const text = stringify([example(monday)], { header: true, bom: true, delimiter: separator });
  return { name: `${kind}.csv`, mimeType: 'text/csv', text };
}
