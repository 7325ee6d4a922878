import { after, beforeEach } from 'node:test';
import { startApi } from './startApi.js';

/** An API for this test file, empty at the start of each test. */
export async function setUpApi(services) {
  const api = await startApi(services);
  beforeEach(api.reset);
  after(api.stop);
  return api;
}
