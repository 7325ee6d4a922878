import { channelsTo } from './pushChannels.js';
import { setUpApi } from './setUpApi.js';
import { setUpPushService } from './setUpPushService.js';

export const service = await setUpPushService({ maxConcurrentStreams: 5000 });

/** Like sharedApi.js, with the real push channels aimed at `service`. */
export const api = await setUpApi({ push: channelsTo(service.address) });
