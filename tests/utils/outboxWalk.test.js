import * as fc from 'fast-check';
import { FAULTS, sendingPhone } from './support/sendingPhone';

const ACCOUNTS = ['anne', 'bruno'];

/**
 * Two people who share a phone. `meant` is the last version of each report that they wrote, by the
 * subject that starts its description.
 */
function household(phone) {
  const meant = new Map();
  let versions = 0;

  function nextVersionOf(earlier) {
    versions += 1;
    const subject = earlier?.description.split(' ')[0] ?? `subject${versions}`;
    const description = `${subject} version${versions}`;
    const report = { author: phone.account, description, photos: [`${description}.jpg`] };
    return { description, mean: () => meant.set(subject, report) };
  }

  const actions = {
    async write() {
      const draft = phone.openForm(phone.account);
      const { description, mean } = nextVersionOf(draft.restoredValues);
      await draft.keep(phone.compose(description));
      mean();
    },
    async send(fault) {
      const draft = phone.openForm(phone.account);
      if (draft.restoredValues) await phone.submit({ draft, values: draft.restoredValues, fault });
    },
    async correct(fault) {
      const item = phone.outbox.items().find(({ ownerId }) => ownerId === phone.account);
      if (!item) return;
      const { description, mean } = nextVersionOf(item.values);
      if (!phone.disk.isFull) mean();
      await phone.correct(item, description, fault);
    },
    retry: phone.sendNow,
  };
  return { actions, meant };
}

const step = fc.record({
  account: fc.constantFrom(...ACCOUNTS),
  writesFirst: fc.boolean(),
  action: fc.constantFrom('send', 'correct', 'retry'),
  faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 3 }),
  mishap: fc.constantFrom('none', 'none', 'restart', 'kill', 'fullDisk'),
  writesBeforeKill: fc.integer({ min: 1, max: 4 }),
});

function shownToTheUser(error) {
  if (!error.code) throw error;
}

async function take(phone, actions, { account, writesFirst, action, faults, ...trouble }) {
  phone.account = account;
  if (writesFirst) await actions.write();

  const toCome = [...faults];
  const fault = (send) => FAULTS[toCome.shift() ?? 'none'](send);
  const kills = trouble.mishap === 'kill' ? [phone.disk.killAfter(trouble.writesBeforeKill)] : [];
  phone.disk.isFull = trouble.mishap === 'fullDisk';
  await Promise.race([actions[action](fault).catch(shownToTheUser), ...kills]);
  phone.disk.isFull = false;

  if (['kill', 'restart'].includes(trouble.mishap)) await phone.restart();
}

test('whatever goes wrong, each report arrives once, in its last version, from its author', async () => {
  const walk = fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
    const phone = await sendingPhone();
    const { actions, meant } = household(phone);
    for (const next of steps) await take(phone, actions, next);

    for (const account of ACCOUNTS) {
      phone.account = account;
      await actions.send();
      await actions.retry();
    }

    expect(new Set(phone.server.reports())).toEqual(new Set(meant.values()));
  });

  await fc.assert(walk, { seed: 1789, numRuns: 200 });
});
