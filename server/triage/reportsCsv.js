import { stringify } from 'csv-stringify/sync';
import { readable } from '../../rules/phoneNumbers.js';
import { village } from '../../rules/village.js';
import { textsIn } from '../texts.js';
import { listForExport } from './queries.js';

const BATCH_SIZE = 200;
const COLUMNS = [
  'number',
  'createdAt',
  'category',
  'status',
  'description',
  'address',
  'lat',
  'lng',
  'author',
  'phone',
  'resolvedAt',
];

const FRENCH_EXCEL = {
  delimiter: ';',
  record_delimiter: 'windows',
  quoted_match: /[,\t\r\n]/,
  escape_formulas: true,
  cast: { number: (value) => String(value).replace('.', ',') },
};

// Sweden writes 2027-01-31 08:30, which every Excel reads as a date, with no doubt over the month.
const villageClock = new Intl.DateTimeFormat('sv-SE', {
  timeZone: village.timeZone,
  dateStyle: 'short',
  timeStyle: 'short',
});

function toRecord(report, t) {
  const phone = report.contactPhone ?? report.author?.phone;
  return {
    number: report.number,
    createdAt: villageClock.format(report.createdAt),
    category: t(`reports.categories.${report.category}`),
    status: t(`reports.statuses.${report.status}`),
    description: report.description,
    address: report.addressText,
    lat: report.approximate ? null : report.lat,
    lng: report.approximate ? null : report.lng,
    author: report.author?.displayName,
    // With its spaces, Excel takes a phone number for text and keeps its leading zero.
    phone: phone && readable(phone),
    resolvedAt: report.resolvedAt && villageClock.format(report.resolvedAt),
  };
}

/** Yields the file a few reports at a time, oldest first, so that a long one holds nobody up. */
export async function* reportsCsv(sql, { language, ...filters }) {
  const t = textsIn(language ?? village.language);
  yield stringify([COLUMNS.map((column) => t(`csv.${column}`))], { ...FRENCH_EXCEL, bom: true });

  let reports = [];
  do {
    const afterNumber = reports.at(-1)?.number ?? 0;
    reports = await listForExport(sql, filters, { afterNumber, limit: BATCH_SIZE });
    const records = reports.map((report) => toRecord(report, t));
    yield stringify(records, { ...FRENCH_EXCEL, columns: COLUMNS });
  } while (reports.length === BATCH_SIZE);
}
