import { screen, waitFor } from '@testing-library/react-native';
import { answerReport } from '../support/reports';
import { choose, tap } from './support/gestures';
import { addReport, LAMP } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';

const api = setUpApi();
const phone = setUpPhone(api);

beforeEach(async () => {
  const resident = await api.signIn('resident');
  await addReport(resident);
  const road = await addReport(resident, { category: 'road', description: 'Chaussée défoncée' });
  await answerReport(api.staff, road, { status: 'acknowledged' });
  await api.query(`insert into search_logs (query, section, result_count, created_at)
    values ('swimming pool', 'all', 0, now())`);
  await phone.signIn('staff');
  await phone.open('/staff/overview');
});

test('leads from the count of new reports to those alone', async () => {
  await tap('New reports');

  await screen.findByText(LAMP);
  expect(screen.queryByText('Chaussée défoncée')).not.toBeOnTheScreen();
});

test('charts one category by month', async () => {
  await screen.findByRole('img', { name: /, 2$/ });

  await choose('Road damage · 1');

  expect(await screen.findByRole('img', { name: /, 1$/ })).toBeOnTheScreen();
});

test('lists what residents did not find', async () => {
  expect(await screen.findByText('swimming pool')).toBeOnTheScreen();
});

test('exports the reports behind one byte order mark', async () => {
  const { shareFile } = phone.services.sharing;

  await tap('Export reports for Excel');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile.mock.lastCall[0].text).toMatch(/^\ufeff[^\ufeff]+Chaussée défoncée/);
});
