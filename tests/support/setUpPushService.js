import { after, beforeEach } from 'node:test';
import { startPushService } from './pushService.js';

/** A push service for this test file, which has seen nothing at the start of each test. */
export async function setUpPushService(options) {
  const service = await startPushService(options);
  beforeEach(service.reset);
  after(service.stop);
  return service;
}
