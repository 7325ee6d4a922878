/** `path` with a query string, leaving out what is blank and replacing what it already had. */
export function withQuery(path, parameters) {
  const [base, earlier] = path.split('?');
  const query = Object.entries({
    ...Object.fromEntries(new URLSearchParams(earlier)),
    ...parameters,
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return query.length === 0 ? base : `${base}?${query.join('&')}`;
}

/** What a path is about: `/reports/ID`, `/me/reports` and `/staff/reports` are all `reports`. */
export const subjectOf = (path) => path.replace(/^\/(me|staff)\//, '/').split(/[/?]/)[1];

/** Whether the answer depends on who asks. */
export const isPersonal = (path) => /^\/(me|staff|reports|ideas|polls)\b/.test(path);

export const menusPath = (monday) => withQuery('/menus', { week: monday });
