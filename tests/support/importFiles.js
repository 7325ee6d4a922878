import { strToU8, zipSync } from 'fflate';
import { formOf } from './client.js';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const textFile = (...lines) => Buffer.from(lines.join('\r\n'));

/** An iCalendar file. Each event is a list of lines. */
export const calendarFile = (...events) =>
  textFile(
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    events.map((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n')).join('\r\n'),
    'END:VCALENDAR',
  );

export const cellXml = (address, value) =>
  typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;

function rowXml(values, index) {
  const cells = values.map((value, column) =>
    cellXml(`${String.fromCharCode(65 + column)}${index + 1}`, value),
  );
  return `<row r="${index + 1}">${cells.join('')}</row>`;
}

/** An .xlsx file from `{ sheetName: rows }`. Rows given as a string are the sheet's own XML. */
export function workbookFile(sheets) {
  const names = Object.keys(sheets);
  const each = (xmlOf) => names.map((name, index) => xmlOf(name, index + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${each(
      (name, id) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (name, id) =>
        `<Relationship Id="r${id}" Type="${RELATIONSHIPS}/worksheet" Target="${id}.xml"/>`,
    )}</Relationships>`,
  };
  for (const [index, rows] of Object.values(sheets).entries()) {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/${index + 1}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  }
  return zipFile(parts);
}

export function zipFile(parts) {
  const entries = Object.entries(parts).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

/** The import routes of one kind, as `staff` calls them. */
export function importerOf(staff, kind) {
  const url = `/staff/imports/${kind}`;
  const preview = (file, fields) => staff.create(url, formOf({ ...fields, file }));
  const confirm = (items) => staff.create(`${url}/confirm`, { items });
  return {
    preview,
    confirm,
    run: async (file, fields) => confirm((await preview(file, fields)).items),
    async refusalOf(file, fields) {
      const { status, body } = await staff.post(url, formOf({ ...fields, file }));
      return [status, body.error?.code];
    },
  };
}

/** A preview's problems without their messages. */
export const problemsOf = ({ problems }) => problems.map(({ message, ...problem }) => problem);
