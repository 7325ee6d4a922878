const EDITED_KINDS = [
  'alerts',
  'collections',
  'directory',
  'emergency',
  'events',
  'info',
  'menus',
  'news',
  'polls',
  'replies',
];

const READ_BY_ALL = [
  '/',
  '/agenda',
  '/report',
  '/directory',
  '/more',
  '/news',
  '/no-such-page',
  '/screens/accessibility',
  '/screens/allergens',
  '/screens/canteen',
  '/screens/collections',
  '/screens/emergency',
  '/screens/practical',
  '/screens/procedures',
  '/screens/search',
  '/screens/sign-in',
  '/screens/town-hall',
];

const FOR_RESIDENTS = [
  '/ideas',
  '/ideas/new',
  '/screens/account',
  '/screens/alert-settings',
  '/screens/my-reports',
  '/screens/polls',
  '/screens/privacy',
  '/screens/profile',
];

const FOR_STAFF = [
  '/staff',
  '/staff/ideas',
  '/staff/members',
  '/staff/overview',
  '/staff/reports',
  '/staff/reports/map',
  '/staff/reports/new',
  '/staff/town-hall',
  ...EDITED_KINDS.map((kind) => `/staff/${kind}`),
];

const hasPin = (item) => item.lat !== null;

/**
 * Every screen: its `route` under app/, and whom to open it `as`. A route with a parameter has
 * its `value`, or takes the id of the first item `from` a list that passes `pick`.
 */
export const SCREENS = [
  ...READ_BY_ALL.map((route) => ({ route })),
  { route: '/alerts/[id]', from: '/alerts/active' },
  { route: '/directory/[id]', from: '/directory', pick: (entry) => hasPin(entry) && entry.website },
  { route: '/events/[id]', from: '/events', pick: hasPin },
  { route: '/info/[id]', from: '/info', pick: (page) => page.formUrl },
  { route: '/info/[id]/form', from: '/info', pick: (page) => page.formUrl },
  { route: '/news/[id]', from: '/news', pick: (item) => item.imageUrl },
  { route: '/polls/[id]', from: '/polls' },
  { route: '/polls/[id]', variant: 'results', from: '/polls', pick: (poll) => poll.results },
  ...[
    ...FOR_RESIDENTS.map((route) => ({ route })),
    { route: '/ideas/[id]', from: '/me/ideas' },
    { route: '/ideas/[id]/edit', from: '/me/ideas' },
    { route: '/outbox/[id]', value: 'unsent' },
    { route: '/reports/[id]', from: '/me/reports' },
    { route: '/reports/[id]/again', from: '/me/reports' },
    { route: '/reports/[id]/edit', from: '/me/reports' },
  ].map((screen) => ({ ...screen, as: 'resident' })),
  ...[
    ...FOR_STAFF.map((route) => ({ route })),
    ...EDITED_KINDS.flatMap((kind) => [
      { route: `/staff/${kind}/[id]`, variant: 'new', value: 'new' },
      { route: `/staff/${kind}/[id]`, from: `/staff/${kind}` },
    ]),
    { route: '/staff/ideas/[id]', from: '/staff/ideas' },
    { route: '/staff/import/[kind]', value: 'menus' },
    { route: '/staff/reports/[id]', from: '/staff/reports?status=open&category=road' },
  ].map((screen) => ({ ...screen, as: 'staff' })),
].map((screen) => ({
  ...screen,
  name: [...(screen.route.match(/[\w-]+/g) ?? ['home']), screen.variant].filter(Boolean).join('-'),
}));

/** The address of a screen in the village that `api` holds, or null when it has no such item. */
export async function hrefOf({ route, value, from, pick = Boolean, as }, api) {
  if (!from) return route.replace(/\[\w+\]/, value);
  const client = as ? await api.signIn(as) : api.guest;
  const item = (await client.get(from)).body.items.find(pick);
  return item ? route.replace('[id]', item.id) : null;
}
