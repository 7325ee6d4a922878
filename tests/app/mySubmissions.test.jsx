import { screen } from '@testing-library/react-native';
import { village } from '../../rules/village';
import { answerReport } from '../support/reports';
import { tap, type } from './support/gestures';
import { addReport, LAMP, storedReports } from './support/scenes';
import {
  addIdea,
  BENCH,
  endSessionsOf,
  fillInIdea,
  signInAs,
  storedIdeas,
  TWO_LAMPS,
} from './support/sending';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';

const api = setUpApi();
const phone = setUpPhone(api);

describe('my new report', () => {
  let resident;
  let report;
  beforeEach(async () => {
    const { photos } = phone.services;
    await photos.pick(2);
    const parts = await Promise.all([...photos.files.keys()].map(photos.partOf));
    resident = await phone.signIn('resident');
    report = await addReport(resident, { photos: parts });
    await phone.open(`/reports/${report.id}`);
  });

  test('can be edited, photos too', async () => {
    await tap('Edit');
    await type('Description', TWO_LAMPS);
    await tap('Remove: Photo 1');
    await tap('Gallery');
    await screen.findByLabelText('Photo 3');

    await tap('Save');

    await screen.findByText('Saved');
    expect(await storedReports(api)).toMatchObject([
      { description: TWO_LAMPS, photos: [report.photos[1], {}, {}] },
    ]);
  });

  test('keeps an edit that comes too late, and says why', async () => {
    await tap('Edit');
    await type('Description', TWO_LAMPS);
    await answerReport(api.staff, report, { status: 'acknowledged' });

    await tap('Save');

    await screen.findByText(/can no longer be changed/);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(TWO_LAMPS);
  });

  test('keeps an edit through a sign-in', async () => {
    await tap('Edit');
    await type('Description', TWO_LAMPS);
    // Without live updates, saving is the first call to meet the 401.
    phone.setAppState('background');
    await phone.untilSynced();
    await endSessionsOf(api, resident);
    await tap('Save');

    await signInAs(api, phone, 'resident');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(TWO_LAMPS);
  });

  test('can be withdrawn', async () => {
    await tap('Withdraw');
    await tap('Yes, withdraw');

    await screen.findAllByText('Withdrawn');
    expect(await storedReports(api)).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('is erased by deleting, as the dialog says', async () => {
    await tap('Delete');
    await screen.findByText(/It will be erased, with its photos/);
    await tap('Yes, delete');

    await screen.findByText('Deleted');
    expect(await storedReports(api)).toEqual([]);
  });
});

describe('my resolved report', () => {
  async function addResolved(fields) {
    const report = await addReport(await phone.signIn('resident'), fields);
    await answerReport(api.staff, report, { status: 'in_progress' });
    await answerReport(api.staff, report, { status: 'resolved', message: 'The bulb is changed.' });
    return report;
  }

  test('is marked as having a new reply until I open it', async () => {
    await addResolved();
    await phone.open('/screens/my-reports');
    await screen.findByText('New reply');

    await tap(LAMP);
    await screen.findByText('The bulb is changed.');
    await tap('Back');

    await screen.findByRole('heading', { name: 'My reports' });
    expect(screen.queryByText('New reply')).not.toBeOnTheScreen();
  });

  test('warns that the town hall keeps it when I delete it', async () => {
    await phone.open(`/reports/${(await addResolved()).id}`);

    await tap('Delete');

    expect(await screen.findByText(/so it keeps it, without your name/)).toBeOnTheScreen();
  });

  test('offers a new one, filled in, when it is still broken', async () => {
    const { id, number } = await addResolved();
    await phone.open(`/reports/${id}`);

    await tap(/^Still broken/);
    await tap('Send');

    await screen.findByRole('heading', { name: 'My reports' });
    const description = `Still a problem after report ${number}.\n${LAMP}`;
    expect(await storedReports(api)).toMatchObject([
      { status: 'new', category: 'lighting', description, ...village.centre },
      { id },
    ]);
  });

  test('can be sent again even when its description is of the longest', async () => {
    const { id } = await addResolved({ description: 'a'.repeat(1000) });
    await phone.open(`/reports/${id}/again`);

    await tap('Send');

    await screen.findByRole('heading', { name: 'My reports' });
    expect(await storedReports(api)).toHaveLength(2);
  });
});

describe('an idea that a guest is writing', () => {
  beforeEach(async () => {
    await phone.open('/ideas/new');
    await fillInIdea();
  });

  test('is listed as submitted once they have signed in and sent it', async () => {
    await tap('Send');
    await signInAs(api, phone, 'resident');

    await tap('Send');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(await storedIdeas(api)).toMatchObject([BENCH]);
  });

  test('is not left behind without a question', async () => {
    await tap('Back');
    await tap('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(BENCH.title);
  });

  test('is forgotten when they choose to leave it', async () => {
    await tap('Back');
    await tap('Leave without saving');
    await screen.findByRole('tab', { name: 'Home' });

    await phone.open('/ideas/new');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('my idea', () => {
  let idea;
  beforeEach(async () => {
    idea = await addIdea(await phone.signIn('resident'));
  });

  test('can be edited while it is submitted', async () => {
    await phone.open(`/ideas/${idea.id}`);
    await tap('Edit');
    await type('Title', 'Two benches');

    await tap('Save');

    expect(await screen.findByRole('heading', { name: 'Two benches' })).toBeOnTheScreen();
  });

  test("shows the town hall's reply in place of Edit once it is accepted", async () => {
    await api.staff.patch(`/staff/ideas/${idea.id}`, { status: 'accepted', staffReply: 'In May.' });

    await phone.open(`/ideas/${idea.id}`);

    expect(await screen.findByText('In May.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });

  test('leaves my list when I delete it', async () => {
    await phone.open('/ideas');
    await tap(BENCH.title);

    await tap('Delete');
    await tap('Yes, delete');

    expect(await screen.findByText('You have not sent any ideas yet')).toBeOnTheScreen();
  });
});
