import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { answerReport } from '../support/reports';
import { itemsAt, save } from './support/clerk';
import { choose, tap, type, untilGone } from './support/gestures';
import { addReport, LAMP } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const POTHOLE = 'A deep pothole by the school gate.';

const api = setUpApi();
const phone = setUpPhone(api);

let resident;
let report;
let path;

beforeEach(async () => {
  resident = await api.signIn('resident');
  await resident.patch('/me', { displayName: 'Camille' });
  report = await addReport(resident, { contactPhone: '06 39 98 12 34' });
  path = `/staff/reports/${report.id}`;
  await phone.signIn('staff');
});

describe('the report inbox', () => {
  let rejected;

  beforeEach(async () => {
    await addReport(resident, { category: 'road', description: POTHOLE });
    rejected = await addReport(resident, { description: 'The moon is too bright.' });
    await answerReport(api.staff, rejected, {
      status: 'rejected',
      message: 'Not ours.',
    });
    await phone.open('/staff/reports');
    await screen.findByText(LAMP);
  });

  test('is filtered by status', async () => {
    await tap('Filters');

    await choose('Rejected');

    expect(await screen.findByText(rejected.description)).toBeOnTheScreen();
    await untilGone(LAMP);
  });

  test('finds a report by its number, whatever the filters', async () => {
    await type('Report number', `No. ${rejected.number}`);

    expect(await screen.findByText(rejected.description)).toBeOnTheScreen();
    await untilGone(LAMP);
  });

  test('says when no report has a number', async () => {
    await type('Report number', '999999999');

    expect(await screen.findByText('No report has this number')).toBeOnTheScreen();
  });

  test('maps the open reports of the chosen category', async () => {
    await tap('Filters');
    await choose('Street lighting');

    await tap('Map');

    expect((await screen.findByLabelText('Map of the village')).props.pins).toMatchObject([
      { id: report.id },
    ]);
  });
});

test('a pin on the map opens its report', async () => {
  await phone.open('/staff/reports/map');

  fireEvent(await screen.findByLabelText('Map of the village'), 'pinPress', report.id);

  expect(await screen.findByText(LAMP)).toBeOnTheScreen();
});

describe('answering a report', () => {
  const updatesSeenByAuthor = async () =>
    (await resident.get(`/reports/${report.id}`)).body.updates;

  async function replyAndLoseTheAnswer(message) {
    await type('Reply to the author', message);
    phone.network.spoil(/POST/, FAULTS.lostAnswer);
    await tap('Update the report');
    await screen.findByText(/Something went wrong/);
    phone.network.mend();
  }

  beforeEach(async () => {
    await api.staff.create('/staff/replies', { text: 'We are on it.' });
    await phone.open(path);
  });

  test('a saved reply is added to what was typed', async () => {
    await type('Reply to the author', 'Hello.');
    await tap('Saved replies');
    await tap('We are on it.');

    await save('Update the report');

    expect(await updatesSeenByAuthor()).toMatchObject([
      { status: 'new', message: 'Hello. We are on it.' },
    ]);
  });

  test('a rejection needs a reason', async () => {
    await choose('Rejected');

    await tap('Update the report');

    expect(await screen.findByText('This is needed.')).toBeOnTheScreen();
  });

  test('a final status is confirmed first', async () => {
    await choose('Rejected');
    await type('Reply to the author', 'It is a private lamp.');
    await tap('Update the report');

    await save('Yes, confirm');

    expect(await updatesSeenByAuthor()).toMatchObject([{ status: 'rejected' }]);
  });

  test('a reply can still go after the report was closed under a chosen status', async () => {
    await choose('In progress');
    await type('Reply to the author', 'Thank you.');
    await resident.patch(`/reports/${report.id}`, { status: 'withdrawn' });
    await screen.findAllByText('Withdrawn');
    await choose('No change');

    await save('Update the report');

    expect((await updatesSeenByAuthor()).at(-1).message).toBe('Thank you.');
  });

  test('a retry after a lost answer replies once', async () => {
    await replyAndLoseTheAnswer('On Friday.');

    await save('Try again');

    expect(await updatesSeenByAuthor()).toHaveLength(1);
  });

  test('a correction after a lost answer reaches the author', async () => {
    await replyAndLoseTheAnswer('On Friday.');
    await type('Reply to the author', 'On Monday.');

    await save('Update the report');

    expect((await updatesSeenByAuthor()).at(-1).message).toBe('On Monday.');
  });

  test('a retry after a restart replies once', async () => {
    await replyAndLoseTheAnswer('On Friday.');
    await phone.open(path);

    await save('Update the report');

    expect(await updatesSeenByAuthor()).toHaveLength(1);
  });

  test('a note joins the report', async () => {
    await type('New note', 'Ask the electrician.');

    await save('Add the note');

    expect(await screen.findByText('Ask the electrician.')).toBeOnTheScreen();
  });
});

describe('a report with a note', () => {
  beforeEach(async () => {
    await api.staff.create(`${path}/notes`, { text: 'Calls every week.' });
    await phone.open(path);
  });

  test('is shared with what and where, and nothing else', async () => {
    await tap('Share with the road worker');

    const title = `Report ${report.number} · Street lighting`;
    const map = `https://www.openstreetmap.org/?mlat=${report.lat}&mlon=${report.lng}&zoom=18`;
    expect(phone.services.sharing.shareText).toHaveBeenCalledWith({
      title,
      message: `${title}\n${LAMP}\n${map}`,
    });
  });

  test('can have the note deleted', async () => {
    await tap('Delete');

    await tap('Yes, delete');

    await untilGone('Calls every week.');
    expect(await screen.findByText('Deleted')).toBeOnTheScreen();
  });
});

test('a possible duplicate opens from the report beside it', async () => {
  await addReport(resident, { contactPhone: '06 39 98 56 78' });
  await phone.open(path);

  await tap(/0 m away/);

  expect(await screen.findByText('Call 06 39 98 56 78')).toBeOnTheScreen();
});

test('a report that was phoned in is logged without an author', async () => {
  await phone.open('/staff/reports');
  await tap('Log a call');
  await choose('Road damage');
  await type('Description', POTHOLE);
  await type('Address or landmark', 'School lane');

  await tap('Save');

  await screen.findByText(/^Saved as report \d+$/);
  await tap(POTHOLE);
  expect(await screen.findByText('Phoned in')).toBeOnTheScreen();
});

describe('the idea inbox', () => {
  const BENCHES = 'More benches';

  beforeEach(async () => {
    await resident.create('/ideas', {
      draftId: randomUUID(),
      title: BENCHES,
      text: 'Along the path to the cemetery.',
      theme: 'facilities',
    });
    await phone.open('/staff/ideas');
    await screen.findByText(BENCHES);
  });

  test('is filtered by status', async () => {
    await choose('Declined');

    expect(await screen.findByText('No ideas here')).toBeOnTheScreen();
  });

  test('gives an idea a status and a reply', async () => {
    await tap(BENCHES);
    await type('Reply to the author', 'In spring.');
    await choose('Accepted');

    await save();

    expect(await itemsAt(api, '/staff/ideas')).toMatchObject([
      { status: 'accepted', staffReply: 'In spring.' },
    ]);
  });
});
