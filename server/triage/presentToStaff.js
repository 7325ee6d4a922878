import { presentReports } from '../reports/presentReports.js';
import { listDuplicates, listNotes } from './queries.js';

/** What authors see of these reports, and who sent each. */
export async function presentInbox(sql, rows) {
  const reports = await presentReports(sql, rows);
  return rows.map(({ author, phonedIn }, index) => ({
    ...reports[index],

    author,
    phonedIn,
  }));
}

export async function presentDetail(sql, row) {
  const [[report], notes, duplicates] = await Promise.all([
    presentInbox(sql, [row]),
    listNotes(sql, row.id),
    listDuplicates(sql, row),
  ]);
  return { ...report, notes, duplicates };
}
