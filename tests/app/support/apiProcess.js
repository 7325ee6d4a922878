// The real API, in a process of its own: it cannot run inside Jest's imitation of a phone.
import { ACCEPTED } from '../../../server/push/outcomes.js';
import { startApi } from '../../support/startApi.js';

let pushes = [];
const channel = {
  async send(pushToken, message) {
    pushes.push({ pushToken, ...message });
    return ACCEPTED;
  },
};
const api = await startApi({ push: { ios: channel, android: channel } });

const COMMANDS = {
  async reset() {
    await api.reset();
    pushes = [];
  },
  setClock: (instant) => api.clock.set(instant),
  query: async (statement) => [...(await api.sql.unsafe(statement))],
  pushes: () => pushes,
};

process.on('message', async ({ id, command, argument }) => {
  process.send({ id, result: await COMMANDS[command](argument) });
});
process.once('disconnect', api.stop);
process.send({ url: api.url });
