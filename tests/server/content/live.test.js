import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterEach, describe, test } from 'node:test';
import { broadcast, heartbeat } from '../../../server/live/sockets.js';
import { alertDraft } from '../../support/alerts.js';
import { eventually } from '../../support/eventually.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { api } from '../../support/sharedApi.js';

describe('live updates', () => {
  const { clients } = api.app.websocketServer;
  const DROPPED = 1006;
  const TOO_BIG = 1009;

  afterEach(async () => {
    clients.forEach((socket) => socket.terminate());
    await eventually(() => assert.equal(clients.size, 0));
  });

  test('a phone is told that alerts changed, and not what they say', async () => {
    const staff = await api.signIn('staff');
    const phone = await openLiveSocket(api.url);

    await staff.create('/staff/alerts', alertDraft());

    assert.deepEqual(await phone.messageAbout('alerts'), { changed: 'alerts' });
  });

  test('a long message from a phone closes its socket', async () => {
    const phone = await openLiveSocket(api.url);

    phone.socket.send('a'.repeat(257));

    assert.equal(await phone.closeCode, TOO_BIG);
  });

  test('a phone that misses a heartbeat is dropped at the next', async () => {
    const phone = await openLiveSocket(api.url, { autoPong: false });
    heartbeat(clients);

    heartbeat(clients);

    assert.equal(await phone.closeCode, DROPPED);
  });

  test('a phone that answers a heartbeat stays', async () => {
    await openLiveSocket(api.url);
    const [socket] = clients;
    heartbeat(clients);
    await once(socket, 'pong');

    heartbeat(clients);

    assert.equal(socket.readyState, socket.OPEN);
  });

  test('a phone that stops reading is dropped', async () => {
    const phone = await openLiveSocket(api.url);
    const [socket] = clients;
    const moreThanTheNetworkHolds = 'a'.repeat(32 * 2 ** 20);
    phone.socket.pause();

    broadcast(clients, moreThanTheNetworkHolds);

    phone.socket.terminate();
    assert.notEqual(socket.readyState, socket.OPEN);
  });

  test('an upgrade asked of another address is answered and closed', async () => {
    const socket = connect(new URL(api.url).port, '127.0.0.1');

    socket.write(
      'GET /health HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
    );

    assert.match(await text(socket), /^HTTP\/1.1 200/);
  });
});
