import { linkify } from '../../utils/linkify';

const targetsIn = (text) => linkify(text).flatMap(({ url, phone }) => url ?? phone ?? []);

test.each([
  ['See https://example.org/a?b=1.', 'https://example.org/a?b=1'],
  ['(see www.example.org)', 'https://www.example.org'],
  ['« https://example.org »', 'https://example.org'],
  ['Apply at forms.example.org.', 'https://forms.example.org'],
  ['Apply at example.org/passport, then wait.', 'https://example.org/passport'],
  ['Write to town.hall@example.org.', 'mailto:town.hall@example.org'],
  ['Write to service.com@example.org', 'mailto:service.com@example.org'],
  ['Call 02 61 91 40 01.', '02 61 91 40 01'],
  ['Tél. : 02.61.91.40.01', '02.61.91.40.01'],
  ['Call +33 2 61 91 40 01', '+33 2 61 91 40 01'],
  ['https://example.org/0261914001', 'https://example.org/0261914001'],
])('"%s" leads to %s', (text, target) => {
  expect(targetsIn(text)).toEqual([target]);
});

test.each([
  'javascript:alert(1)',
  'Closed on 01/02/2030 from 10:00 to 12:00',
  'It opens at noon.Come early',
  'médiathèque.fr',
  'andré.leroy@example.org',
  'The works cost 125 000 000 €',
  'SIREN 211 404 561',
])('"%s" holds no link', (text) => {
  expect(targetsIn(text)).toEqual([]);
});

test('two numbers side by side are two links', () => {
  expect(targetsIn('02 61 91 40 01 / 06 39 98 12 34')).toEqual([
    '02 61 91 40 01',
    '06 39 98 12 34',
  ]);
});

test('the parts add up to the text', () => {
  const text = '🎉 Call 02 61 91 40 01\nor see www.example.org, please.';

  const parts = linkify(text).map((part) => part.text);

  expect(parts.join('')).toBe(text);
});
