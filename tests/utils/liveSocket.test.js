import { openLiveSocket } from '../../utils/liveSocket';

const listeners = { onOpen: jest.fn(), onChange: jest.fn() };
let sockets;
let stop;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  sockets = [];
  globalThis.WebSocket = class {
    constructor() {
      sockets.push(this);
    }
    close() {
      this.onclose?.();
    }
  };
  stop = openLiveSocket('wss://village.example/live', listeners);
});

afterEach(() => {
  stop();
  jest.restoreAllMocks();
});

/** Drops the connection, and gives how many seconds pass before the next try. */
function dropAndWait() {
  const droppedAt = Date.now();
  sockets.at(-1).close();
  jest.advanceTimersToNextTimer();
  return (Date.now() - droppedAt) / 1000;
}

test('a message names what changed', () => {
  sockets[0].onmessage({ data: '{"changed":"news"}' });

  expect(listeners.onChange).toHaveBeenCalledWith('news');
});

test('the wait doubles with each failure, up to a minute', () => {
  expect(Array.from({ length: 8 }, dropAndWait)).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('chance spreads the wait, so that phones do not all come back at once', () => {
  Math.random.mockReturnValueOnce(0).mockReturnValueOnce(0.75);

  expect([dropAndWait(), dropAndWait()]).toEqual([0.5, 2.5]);
});

test('a connection that opens makes the next wait short again', () => {
  dropAndWait();
  dropAndWait();

  sockets.at(-1).onopen();

  expect(dropAndWait()).toBe(1);
});

test('a reconnection is reported, so that the app can catch up', () => {
  sockets[0].onopen();
  dropAndWait();

  sockets[1].onopen();

  expect(listeners.onOpen).toHaveBeenCalledTimes(2);
});

test('stopping does not reconnect', () => {
  stop();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('stopping cancels a try that was planned', () => {
  sockets[0].close();

  stop();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
