import { useId } from 'react';
import useSWR, { unstable_serialize as serializeKey, useSWRConfig } from 'swr';
import { useContent } from '../context/ContentContext';
import { useApi } from '../context/SessionContext';
import { useStorage } from '../context/StorageContext';
import { EVERYONE } from '../utils/answers';
import { RequestError } from '../utils/api';
import { isPersonal, withQuery } from '../utils/paths';

const NOT_FOUND = new RequestError({ code: 'not_found', status: 404 });

/**
 * Reads `path`: the saved answer at once, and a fresh one behind it. A null path reads nothing.
 * Where the API pages, `loadMore` adds the next page, and a refresh reads every loaded page again.
 */
export function useRead(path, { refreshInterval } = {}) {
  const api = useApi();
  const { answers } = useStorage();
  const { reader } = useContent();
  const { cache } = useSWRConfig();
  const key = path && { path, owner: isPersonal(path) ? reader : EVERYONE };
  const cached = () => cache.get(serializeKey(key));

  async function withNextPage(list) {
    const nextPath = withQuery(path, { cursor: list.nextCursor });
    const page = await answers.read(api, { ...key, path: nextPath });
    return { ...page, items: [...list.items, ...page.items] };
  }

  async function readLoadedPages() {
    const loadedCount = cached()?.data?.items?.length ?? 0;
    let answer = await answers.read(api, key);
    while (answer.nextCursor && answer.items.length < loadedCount)
      answer = await withNextPage(answer);
    return answer;
  }

  const fallbackData = key ? answers.peek(key) : undefined;
  const { data, error, mutate } = useSWR(key, readLoadedPages, { fallbackData, refreshInterval });

  /** Unlike a refresh in the background, this one fails aloud. */
  async function reload() {
    await mutate();
    const failure = cached()?.error;
    if (failure) throw failure;
  }

  return {
    data: error?.status === 404 ? undefined : data,
    error,
    reload,
    // SWR drops any refresh that ends while the page loads, and makes up for it with one after.
    loadMore: () => mutate(withNextPage(data)),
  };
}

/** One item of a saved list, so that it opens offline. `itemPath` finds one that is not listed. */
export function useListedItem(listPath, id, itemPath) {
  const list = useRead(listPath);
  const listed = list.data?.items.find((item) => item.id === id);
  const alone = useRead(!listed && itemPath ? itemPath : null);

  if (listed) return { data: listed, reload: list.reload };
  if (itemPath) return alone;
  return { error: list.error ?? (list.data && NOT_FOUND), reload: list.reload };
}

/** Reads `path` afresh and then leaves it alone, for a form to start from. */
export function useReadOnce(path) {
  const api = useApi();
  const { reader } = useContent();
  const form = useId();
  const key = path && { form, source: path, owner: reader };
  const { data, error, mutate } = useSWR(key, () => api.get(path));
  return { data, error, reload: () => mutate(api.get(path), { revalidate: false }) };
}
