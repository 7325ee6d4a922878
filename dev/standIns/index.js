import { calendar } from './calendar';
import { calls } from './calls';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { photos } from './photos';
import { reminders } from './reminders';
import { sessionStore } from './sessionStore';
import { sharing } from './sharing';
import { VillageMap } from './VillageMap';
import { WebView } from './WebView';

/** What the browser preview uses in place of `phone/`. */
export const standIns = {
  calendar,
  calls,
  DatePicker,
  documents,
  links,
  location,
  Map: VillageMap,
  network,
  photos,
  reminders,
  sessionStore,
  sharing,
  WebView,
};
