/** `path` with a query string, leaving out what is blank. */
export function withQuery(path, parameters) {
  const query = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return query.length === 0 ? path : path + (path.includes('?') ? '&' : '?') + query.join('&');
}

/** What a path is about: `/reports/ID`, `/me/reports` and `/staff/reports` are all `reports`. */
export const subjectOf = (path) => path.replace(/^\/(me|staff)\//, '/').split(/[/?]/)[1];

/** Whether the answer depends on who asks. */
export const isPersonal = (path) => /^\/(me|staff|reports|ideas|polls)\b/.test(path);

export const menusPath = (monday) => withQuery('/menus', { week: monday });
