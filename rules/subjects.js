/** What the server can announce as changed, and what a phone then reads again. */
export const SUBJECTS = [
  'alerts',
  'collections',
  'directory',
  'emergency',
  'events',
  'ideas',
  'info',
  'menus',
  'news',
  'polls',
  'replies',
  'reports',
  'town-hall',
];
