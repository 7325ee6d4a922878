import { calendar } from './calendar';
import { calls } from './calls';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { createHttp } from './http';
import { links } from './links';
import { location } from './location';
import { createNetwork } from './network';
import { photos } from './photos';
import { reminders } from './reminders';
import { sessionStore } from './sessionStore';
import { createSharing } from './sharing';
import { VillageMap } from './VillageMap';
import { WebView } from './WebView';

/** Every service but `signIn` and `push`, which cannot even be loaded in Expo Go. */
export const phoneServices = (apiUrl) => ({
  calendar,
  calls,
  DatePicker,
  documents,
  http: createHttp(apiUrl),
  links,
  location,
  Map: VillageMap,
  network: createNetwork(apiUrl),
  photos,
  reminders,
  sessionStore,
  sharing: createSharing(),
  WebView,
});
