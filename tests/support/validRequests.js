import { addAccount } from './accounts.js';
import { formOf } from './client.js';
import { BODIES, FORMS, MONDAY } from './validBodies.js';

const PAGE = { cursor: '' };
const REPORT_FILTERS = { status: 'open', category: 'road', number: '1' };
const WEEK = { school: 'Moulin', week: MONDAY };

const QUERIES = {
  '/news': PAGE,
  '/menus': WEEK,
  '/me/ideas': PAGE,
  '/me/reports': PAGE,
  '/staff/alerts': PAGE,
  '/staff/ideas': { ...PAGE, status: 'submitted' },
  '/staff/menus': WEEK,
  '/staff/news': PAGE,
  '/staff/reports': { ...PAGE, ...REPORT_FILTERS },
  '/staff/reports/map': REPORT_FILTERS,
  '/staff/reports.csv': { ...REPORT_FILTERS, language: 'fr' },
};

const queryOf = (url) => (/^\/pages|template$/.test(url) ? { language: 'fr' } : QUERIES[url]);

/** Makes the thing that the `:id` of `url` names. */
async function createItem(api, { resident, staff }, url) {
  const [, kind] = /(\w+)\/:id/.exec(url);
  if (kind === 'members') return (await addAccount(api, 'staff')).user;
  const paths = { reports: '/reports', ideas: '/ideas', files: '/staff/pictures' };
  const path = paths[kind] ?? `/staff/${kind}`;
  const form = FORMS[`POST ${path}`];
  const author = path.startsWith('/staff') ? staff : resident;
  return author.create(path, form ? formOf(form()) : BODIES[`POST ${path}`]());
}

async function paramsOf(url, item, staff) {
  if (url.includes(':photoId')) return { id: item.id, photoId: item.photos[0].id };
  if (!url.includes(':noteId')) return { id: item.id };
  const note = await staff.create(`/staff/reports/${item.id}/notes`, { text: 'Call back.' });
  return { id: item.id, noteId: note.id };
}

/**
 * Sets the scene for a request that a route accepts, from a new account and about a new item.
 * Gives its `client`, and its `input`: whichever of `{ params, query, body, form }` it has.
 */
export async function validRequest(api, { method, url }) {
  const [resident, staff] = await Promise.all([addAccount(api), addAccount(api, 'staff')]);
  const item = url.includes(':id') ? await createItem(api, { resident, staff }, url) : undefined;
  const input = {
    params: item && (await paramsOf(url, item, staff)),
    query: method === 'GET' ? queryOf(url) : undefined,
    body: await BODIES[`${method} ${url}`]?.({ api, item }),
    form: FORMS[`${method} ${url}`]?.(),
  };
  return { client: /^\/(staff|files)/.test(url) ? staff : resident, input };
}

/** Half of a surrogate pair has no UTF-8, so it goes as the bytes that a careless encoder writes. */
const encode = (value) =>
  encodeURIComponent(String(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');

export function pathOf({ url }, { params, query = {} }) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encode(value)}`),
  );
  return `${url.replace(/:(\w+)/g, (match, name) => encode(params[name]))}?${pairs.join('&')}`;
}

export const send = (client, route, input) =>
  client[route.method.toLowerCase()](
    pathOf(route, input),
    input.form ? formOf(input.form) : input.body,
  );

/** Without the WebSocket, and the routes that Fastify and the preview's CORS add. */
export const httpRoutesOf = ({ routes }) =>
  routes.filter(({ method, url }) => !['HEAD', 'OPTIONS'].includes(method) && url !== '/live');
