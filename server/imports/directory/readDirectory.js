import { directoryEntrySchema } from '../../../rules/directory.js';
import { latitude, link, longitude, servicePhone } from '../../../rules/fields.js';
import { readable } from '../../../rules/phoneNumbers.js';
import { haveSameName } from '../tables/header.js';
import { readTable, recordsOf } from '../tables/readTable.js';
import { plain } from '../words.js';
import { DIRECTORY_COLUMNS, typeNamed } from './words.js';

const LONGEST_LIKELY_CATEGORY = 80;

const oneLine = (text) => text?.replace(/\s+/g, ' ');
const spaced = (...parts) => parts.filter(Boolean).join(' ');

function addressOf({ streetNumber, streetType, address, postcode, town }) {
  if (address === undefined && town === undefined) return undefined;
  const street = spaced(streetNumber, streetType, address?.replace(/,? ?\n\s*/g, ', '));
  const place = spaced(postcode?.replace(/^(\d+)[ .,](\d{3})$/, '$1$2'), town);
  const namesPlace = postcode && plain(street).endsWith(plain(place));
  return namesPlace ? street : [street, place].filter(Boolean).join(', ');
}

/** A spreadsheet takes bare digits for a number, and drops their leading zero. */
function phoneOf({ row, phone }, findings) {
  if (!phone) return phone;
  if (servicePhone.safeParse(phone).success) return readable(phone);
  findings.report(row, 'bad_phone', { field: 'phone', value: phone });
  return undefined;
}

function websiteOf({ row, website }, findings) {
  if (!website || link.safeParse(website).success) return website;
  findings.report(row, 'bad_website', { field: 'website', value: website });
  return undefined;
}

const degrees = (cell) => (cell ? Number(cell.replace(',', '.').replace('−', '-')) : NaN);

function positionOf({ row, lat, lng }, findings) {
  if (lat === '' && lng === '') return { lat: null, lng: null };
  if (!lat && !lng) return {};
  const pin = { lat: degrees(lat), lng: degrees(lng) };
  if (latitude.safeParse(pin.lat).success && longitude.safeParse(pin.lng).success) return pin;
  findings.report(row, 'bad_position', { field: 'lat', value: spaced(lat, lng) });
  return {};
}

/** In a hand-made list, "Type" often says in free words what the place is or does. */
function freeTypeOf({ type, category, description }) {
  if (!type || typeNamed(type)) return {};
  if (!category && type.length <= LONGEST_LIKELY_CATEGORY) return { category: oneLine(type) };
  return description ? {} : { description: type };
}

function readEntry(record, defaultType, findings) {
  const { row, extra, type = '' } = record;
  if (extra) return findings.report(row, 'extra_cells', { value: extra });
  const ownType = typeNamed(type);
  if (type && !ownType && !defaultType) {
    return findings.report(row, 'unknown_type', { field: 'type', value: type });
  }
  const fields = {
    type: ownType,
    name: oneLine(record.name),
    category: oneLine(record.category),
    description: record.description,
    address: addressOf(record),
    phone: phoneOf(record, findings),
    website: websiteOf(record, findings),
    hours: record.hours,
    ...positionOf(record, findings),
    ...freeTypeOf(record),
  };
  // A town with no street column is better than no address, but worse than a stored one.
  const fallbacks = { type: defaultType, address: fields.address };
  if (record.address === undefined) delete fields.address;
  findings.accept(row, directoryEntrySchema, fields, fallbacks);
}

export async function readDirectory(bytes, { type, columns: picked = {} }, findings) {
  const table = await readTable(bytes, DIRECTORY_COLUMNS, picked, findings);
  const { columns } = table;
  const alsoFeeds = (field, header) => field === 'address' && haveSameName(header, columns.address);
  const records = recordsOf(table, alsoFeeds);
  const hasType = type || records.some((record) => record.type && typeNamed(record.type));

  if (!columns.name) findings.report(null, 'missing_column', { field: 'name' });
  if (!hasType) findings.report(null, 'missing_type');
  if (columns.name && hasType) records.forEach((record) => readEntry(record, type, findings));
  return table;
}
