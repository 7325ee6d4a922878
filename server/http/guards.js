import { ApiError } from './errors.js';

const notSignedIn = () => new ApiError(401, 'unauthorized', 'Sign in first.');

export const sessionTokenOf = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Sets `request.user` when there is a token. A token that has ended is refused, never ignored. */
export async function allowGuest(request) {
  const token = sessionTokenOf(request);
  if (!token) return;
  request.user = await request.server.findSessionUser(token);
  if (!request.user) throw notSignedIn();
}

export async function requireUser(request) {
  await allowGuest(request);
  if (!request.user) throw notSignedIn();
}

async function requireStaff(request) {
  await requireUser(request);
  if (request.user.role !== 'staff') throw new ApiError(403, 'forbidden', 'Not allowed');
}

/** An `onRoute` hook. It goes by the address alone, so a new /staff route cannot miss it. */
export function guardStaffRoute(route) {
  if (route.url.startsWith('/staff')) {
    route.onRequest = [requireStaff].concat(route.onRequest ?? []);
  }
}
