import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { IMPORT_KINDS, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../../../rules/imports.js';
import {
  calendarFile,
  cellXml,
  importerOf,
  problemsOf,
  textFile,
  workbookFile,
  zipFile,
} from '../../support/importFiles.js';
import { api } from '../../support/sharedApi.js';

describe('import files', () => {
  const rows = [
    ['Date', 'École', 'Entrée', 'Plat'],
    ['2027-03-01', 'Prévert', 'Céleri, pomme', 'Bœuf à l’ail'],
  ];
  const table = rows.map((cells) => cells.join(';')).join('\r\n');
  const dated = (date) => textFile(table.replace('2027-03-01', date));
  let staff;
  let menus;
  beforeEach(async () => {
    staff = await api.signIn('staff');
    menus = importerOf(staff, 'menus');
  });

  const SAME_TABLE = {
    'with commas': textFile(...rows.map((cells) => `"${cells.join('","')}"`)),
    'with a byte-order mark': textFile(`\ufeff${table}`),
    'in Windows-1252': Buffer.from(table.replace('œ', '\x9c').replace('’', '\x92'), 'latin1'),
    'as Unicode text': Buffer.from(`\ufeff${table.replaceAll(';', '\t')}`, 'utf16le'),
    'with capital headers': textFile('DATE;ECOLE;ENTREES;PLAT', rows[1].join(';')),
    'with a title and empty rows': textFile('Menus, mars 2027', '', table, ';;;', ''),
    'with a total under it': textFile(table, 'Total;1;;'),
    'as a workbook with a cover sheet': workbookFile({ Notes: [['À afficher']], Mars: rows }),
    'dated 01/03/2027': dated('01/03/2027'),
    'dated 1.3.27': dated('1.3.27'),
    'dated lundi 1er mars 2027': dated('lundi 1er mars 2027'),
    'dated Mar 1, 2027': dated('Mar 1, 2027'),
    'dated with a time': dated('2027-03-01 00:00:00'),
    "dated with a spreadsheet's day number": dated('46447'),
  };

  for (const [form, file] of Object.entries(SAME_TABLE)) {
    test(`a table ${form} gives the same menu`, async () => {
      const { items } = await menus.preview(file);

      assert.deepEqual(
        items.map(({ date, school, starter, main }) => [date, school, starter, main]),
        [rows[1]],
      );
    });
  }

  const farCorner = `<row r="1048576">${cellXml('XFD1048576', 1)}</row>`;
  const REFUSED = [
    ['a file over the size limit', () => Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 413, 'too_large'],
    [
      'a table over the row limit',
      () => textFile(table + '\na;b'.repeat(MAX_IMPORT_ROWS)),
      413,
      'too_many_rows',
    ],
    ['a zip bomb', () => workbookFile({ Mars: ' '.repeat(70e6) }), 413, 'file_too_complex'],
    [
      'a sheet of billions of cells',
      () => workbookFile({ Mars: farCorner }),
      413,
      'file_too_complex',
    ],
    ['an empty file', () => textFile('', ''), 400, 'empty_file'],
    ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, 'old_excel_file'],
    ['an .ods file', () => zipFile({ 'content.xml': '<document/>' }), 400, 'unreadable_workbook'],
    [
      'a workbook cut short',
      () => workbookFile({ Mars: rows }).subarray(0, 300),
      400,
      'unreadable_workbook',
    ],
    ['a PDF', () => textFile('%PDF-1.7'), 400, 'unsupported_file'],
    ['text in Mac Roman', () => Buffer.from('Date;Entr\x8ee;Plat', 'latin1'), 400, 'bad_encoding'],
    ['a quote left open', () => textFile(table, '2027-03-02;"Prévert;;Rôti'), 400, 'bad_quotes'],
    ['a calendar', () => calendarFile(['SUMMARY:Fair']), 400, 'not_a_table'],
  ];

  for (const [name, makeFile, ...refusal] of REFUSED) {
    test(`${name} is refused as ${refusal[1]}`, async () => {
      assert.deepEqual(await menus.refusalOf(makeFile()), refusal);
    });
  }

  test('a row with a damaged accent is a problem', async () => {
    const preview = await menus.preview(textFile(table, '2027-03-02;Prévert;;Cr\ufffdpe'));

    assert.deepEqual(problemsOf(preview), [
      { row: 3, code: 'garbled_text', field: 'main', value: 'Cr\ufffdpe' },
    ]);
  });

  test('a row whose cells have shifted is a problem', async () => {
    const preview = await menus.preview(textFile(table, '2027-03-02;Prévert;Radis; beurre;Rôti'));

    assert.deepEqual(problemsOf(preview), [{ row: 3, code: 'extra_cells', value: 'Rôti' }]);
  });

  test('a second sheet of menus is named as not read', async () => {
    const preview = await menus.preview(workbookFile({ Mars: rows, Avril: rows }));

    assert.deepEqual(problemsOf(preview), [{ row: null, code: 'other_sheet', value: 'Avril' }]);
  });

  test('a table with no rows says so', async () => {
    const preview = await menus.preview(textFile(rows[0].join(';')));

    assert.deepEqual(problemsOf(preview), [{ row: null, code: 'nothing_to_import' }]);
  });

  test('columns that are not JSON are invalid', async () => {
    assert.deepEqual(await menus.refusalOf(textFile(table), { columns: '{' }), [400, 'invalid']);
  });

  for (const kind of IMPORT_KINDS) {
    for (const language of ['en', 'fr']) {
      test(`the ${kind} template in ${language} imports with no problem`, async () => {
        const { body } = await staff.get(`/staff/imports/${kind}/template?language=${language}`);

        const { problems } = await importerOf(staff, kind).preview(textFile(body.text));

        assert.deepEqual(problems, []);
      });
    }
  }
});
