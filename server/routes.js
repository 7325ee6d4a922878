import { accountRoutes } from './accounts/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { collectionRoutes } from './collections/routes.js';
import { deviceRoutes } from './devices/routes.js';
import { directoryRoutes } from './directory/routes.js';
import { emergencyRoutes } from './emergency/routes.js';
import { eventRoutes } from './events/routes.js';
import { feedRoutes } from './feeds/routes.js';
import { fileRoutes } from './files/routes.js';
import { healthRoutes } from './health/routes.js';
import { ideaRoutes } from './ideas/routes.js';
import { importRoutes } from './imports/routes.js';
import { infoRoutes } from './info/routes.js';
import { liveRoutes } from './live/routes.js';
import { memberRoutes } from './members/routes.js';
import { menuRoutes } from './menus/routes.js';
import { newsRoutes } from './news/routes.js';
import { overviewRoutes } from './overview/routes.js';
import { pageRoutes } from './pages/routes.js';
import { pollRoutes } from './polls/routes.js';
import { privacyRoutes } from './privacy/routes.js';
import { reportRoutes } from './reports/routes.js';
import { searchRoutes } from './searches/routes.js';
import { townHallRoutes } from './townHall/routes.js';
import { triageRoutes } from './triage/routes.js';

export const ROUTES = [
  accountRoutes,
  alertRoutes,
  collectionRoutes,
  deviceRoutes,
  directoryRoutes,
  emergencyRoutes,
  eventRoutes,
  feedRoutes,
  fileRoutes,
  healthRoutes,
  ideaRoutes,
  importRoutes,
  infoRoutes,
  liveRoutes,
  memberRoutes,
  menuRoutes,
  newsRoutes,
  overviewRoutes,
  pageRoutes,
  pollRoutes,
  privacyRoutes,
  reportRoutes,
  searchRoutes,
  townHallRoutes,
  triageRoutes,
];
