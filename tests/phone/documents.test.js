import { getDocumentAsync } from 'expo-document-picker';
import { documents } from '../../phone/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const file = {
  uri: 'file:///cache/1.pdf',
  name: 'Minutes.pdf',
  size: 12,
  mimeType: 'application/pdf',
};
const choose = (asset) => getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

test('a chosen file is ready to upload', async () => {
  choose(file);
  expect(await documents.pick('pdf')).toEqual({
    name: 'Minutes.pdf',
    size: 12,
    part: { uri: file.uri, name: 'Minutes.pdf', type: 'application/pdf' },
  });
});

test('only PDFs are offered when one is wanted', async () => {
  choose(file);
  await documents.pick('pdf');
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: 'application/pdf' });
});

test('a file of unknown type is given one', async () => {
  choose({ ...file, mimeType: undefined });
  expect((await documents.pick('any')).part.type).toBe('application/octet-stream');
});

test('closing the picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pick('any')).toBeNull();
});
