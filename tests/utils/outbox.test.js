import { FAULTS, refusal, sendingPhone } from './support/sendingPhone';

const OVER_QUOTA = refusal(429, 'quota_exceeded', { 'retry-after': '3600' });
const ignore = () => {};

let phone;
beforeEach(async () => {
  jest.useFakeTimers();
  phone = await sendingPhone();
});

const received = () => phone.server.reports().map((report) => report.description);
const waiting = () => phone.outbox.items()[0];

test('a report is on the disk before its first try', async () => {
  await new Promise((onTry) => phone.send('Lamp', () => new Promise(() => onTry())));

  await phone.restart();

  expect(waiting().values.description).toBe('Lamp');
});

test('a sent report leaves nothing on the phone', async () => {
  await phone.send('Lamp');

  expect([...phone.outbox.items(), ...phone.drafts.values(), ...phone.photos.files]).toEqual([]);
});

test("a proxy's page is not taken for a receipt", async () => {
  await phone.send('Lamp', FAULTS.proxyPage);

  expect(waiting().state).toBe('waiting');
});

test('two moments to send at once make one call', async () => {
  await phone.send('Lamp', FAULTS.unreachable);
  const call = jest.fn(FAULTS.none);

  await Promise.all([phone.sendNow(call), phone.sendNow(call)]);

  expect(call).toHaveBeenCalledTimes(1);
});

test('a report does not leave while its author edits it', async () => {
  await phone.send('Lamp', FAULTS.unreachable);
  phone.outbox.hold(waiting().draftId);

  await phone.sendNow();

  expect(received()).toEqual([]);
});

test('a report discarded during its upload does not come back when the upload fails', async () => {
  const signOutThenFail = () => phone.outbox.discard(waiting()).then(FAULTS.sessionEnded);

  await phone.send('Lamp', signOutThenFail);

  expect([...phone.outbox.items(), ...phone.drafts.values()]).toEqual([]);
});

describe('a report that could not be sent', () => {
  beforeEach(() => phone.send('Lamp', FAULTS.unreachable));

  test('rests before its next try', async () => {
    jest.advanceTimersByTime(4999);

    await phone.sendDue();

    expect(received()).toEqual([]);
  });

  test('rests twice as long after each failure, up to ten minutes', async () => {
    const seconds = [];
    for (let failures = 0; failures < 8; failures += 1) {
      await phone.sendNow(FAULTS.serverError);
      seconds.push((waiting().notBefore - Date.now()) / 1000);
    }

    expect(seconds).toEqual([10, 20, 40, 80, 160, 320, 600, 600]);
  });

  test.each([
    [401, 'unauthorized'],
    [429, 'too_many_requests'],
    [400, 'bad_upload'],
  ])('still waits after a %i %s', async (status, code) => {
    await phone.sendNow(refusal(status, code));

    expect(waiting().state).toBe('waiting');
  });

  test('is not tried again once refused', async () => {
    await phone.sendNow(refusal(400, 'bad_picture'));

    await phone.sendNow();

    expect(waiting()).toMatchObject({ state: 'refused', reason: 'bad_picture' });
  });

  test('cannot be hurried when over the quota', async () => {
    await phone.sendNow(OVER_QUOTA);

    await phone.sendNow();

    expect(received()).toEqual([]);
  });

  test('goes once the quota has come back', async () => {
    await phone.sendNow(OVER_QUOTA);
    jest.advanceTimersByTime(3_600_000);

    await phone.sendDue();

    expect(received()).toEqual(['Lamp']);
  });
});

describe('a correction', () => {
  test('after a lost answer becomes an edit', async () => {
    await phone.send('Lamp', FAULTS.lostAnswer);

    await phone.correct(waiting(), 'Two lamps');

    expect(received()).toEqual(['Two lamps']);
  });

  test('of a form that got a server error becomes an edit, even after a restart', async () => {
    await phone.send('Lamp', FAULTS.errorAfterStoring).catch(ignore);
    await phone.restart();

    await phone.send('Two lamps');

    expect(received()).toEqual(['Two lamps']);
  });

  test('that comes too late frees its form for another report', async () => {
    const takenUp = jest.fn(refusal(409, 'not_editable')).mockImplementationOnce(FAULTS.none);
    await phone.send('Lamp', FAULTS.errorAfterStoring).catch(ignore);
    await phone.send('Two lamps', takenUp);

    await phone.send('Pothole');

    expect(received()).toEqual(['Lamp', 'Pothole']);
  });

  test('is not made up for a report that is sent again unchanged', async () => {
    await phone.send('Lamp', FAULTS.errorAfterStoring).catch(ignore);
    const call = jest.fn(FAULTS.none);

    await phone.send('Lamp', call);

    expect(call.mock.calls.map(([, { method }]) => method)).toEqual(['post']);
  });
});

describe('on a full disk', () => {
  test('a report is never said to be saved', async () => {
    phone.disk.isFull = true;

    const sending = phone.send('Lamp', FAULTS.unreachable);

    await expect(sending).rejects.toMatchObject({ code: 'phone_full' });
    expect(phone.outbox.items()).toEqual([]);
  });

  test('a correction leaves the waiting report as it was', async () => {
    await phone.send('Lamp', FAULTS.unreachable);
    phone.disk.isFull = true;

    await phone.correct(waiting(), 'Two lamps').catch(ignore);

    expect(waiting().values.description).toBe('Lamp');
  });

  test('a report that was already waiting still goes', async () => {
    await phone.send('Lamp', FAULTS.unreachable);
    phone.disk.isFull = true;
    await phone.sendNow(FAULTS.unreachable);

    await phone.sendNow();

    expect(received()).toEqual(['Lamp']);
  });
});
