import { SUBJECTS } from '../../../rules/subjects.js';

// The limits of rules/. A body may be longer still, but it only ever adds lines.
const LENGTHS = {
  alerts: { title: 60, body: 300 },
  collections: { label: 100, area: 100 },
  directory_entries: { name: 250, category: 250, address: 300, hours: 500 },
  emergency_numbers: { label: 80 },
  events: { title: 200, category: 60, place_name: 300 },
  ideas: { title: 100 },
  info_pages: { title: 120, theme: 60 },
  menus: { school: 100, starter: 500, main: 500, dessert: 500 },
  news: { title: 120 },
  polls: { question: 300 },
  reports: { description: 1000, address_text: 300 },
  users: { display_name: 40 },
};

const FILLER = ' intercommunalité et renouvellement exceptionnel';

export async function stretchTexts({ sql, app }) {
  for (const [table, columns] of Object.entries(LENGTHS)) {
    for (const [column, length] of Object.entries(columns)) {
      await sql`update ${sql(table)} set ${sql(column)} = rpad(${sql(column)}, ${length}, ${FILLER})`;
    }
  }
  await sql`update polls set option_labels = array(select rpad(label, 120, ${FILLER}) from unnest(option_labels) as label)`;
  SUBJECTS.forEach(app.changes.announce);
}
