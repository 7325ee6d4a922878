import websocket from '@fastify/websocket';
import wholeServerPlugin from 'fastify-plugin';
import { ApiError } from '../http/errors.js';
import { paceChanges } from './pace.js';
import { broadcast, heartbeat, watchSocket } from './sockets.js';

// Phones have nothing to say here.
const MAX_MESSAGE_BYTES = 256;
// Well within the minute of silence after which reverse proxies close a connection.
const HEARTBEAT_MS = 25_000;
// A phone with no signal never answers a close, and must not hold up a restart.
const CLOSE_TIMEOUT_MS = 2000;
const GOING_AWAY = 1001;

// Any address can be asked for an upgrade, and @fastify/websocket must see it to close that socket.
export const liveRoutes = wholeServerPlugin(async (app) => {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS },
    errorHandler: (error, socket) => socket.close(),
    async preClose() {
      app.websocketServer.clients.forEach((socket) => socket.close(GOING_AWAY));
    },
  });
  const { clients } = app.websocketServer;

  app.get('/live', { wsHandler: watchSocket }, async () => {
    throw new ApiError(400, 'bad_request', 'Connect with a WebSocket.');
  });
  app.changes.onChangeEverywhere(paceChanges((changed) => broadcast(clients, { changed })));

  const heartbeats = setInterval(heartbeat, HEARTBEAT_MS, clients).unref();
  app.addHook('onClose', async () => clearInterval(heartbeats));
});
