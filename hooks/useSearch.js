import { useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useApi } from '../context/SessionContext';
import { isSearchable, matcher, searchableText } from '../rules/search';

const FINISHED_AFTER_MS = 2500;

/** Logs a search once it is finished: submitted, left on screen for a while, or walked away from. */
function useSearchLog(search) {
  const api = useApi();
  const lastLogged = useRef(null);

  function log() {
    if (!search || lastLogged.current === search.query) return;
    lastLogged.current = search.query;
    // A statistic is not worth a retry, or a word to the resident.
    api.post('/searches', search).catch(() => {});
  }
  const logLatest = useEffectEvent(log);

  useEffect(() => {
    const timer = setTimeout(() => logLatest(), FINISHED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [search?.query]);
  useEffect(() => () => logLatest(), []);

  return log;
}

// A hook of its own, so that the texts are folded once for a list and not on each keystroke.
function useIndex(items) {
  'use memo';
  return items?.map(searchableText);
}

function matching(items, index, query) {
  const matches = matcher(query);
  return items.filter((item, position) => matches(index[position]));
}

/**
 * Searches `items` on the phone, and logs the search under `section` if there is one.
 * `results` is null until enough is typed, and `box` feeds a SearchBox.
 */
export function useSearch(items, section) {
  const [typed, setTyped] = useState('');
  // On a slow phone the letter shows first, and the results as soon as they can.
  const query = useDeferredValue(typed);
  const index = useIndex(items);
  const results = items && isSearchable(query) ? matching(items, index, query) : null;

  const log = useSearchLog(
    section &&
      results && {
        query: query.trim(),
        section,
        resultCount: results.length,
        foundHealth: results.some((item) => item.type === 'health'),
      },
  );

  return { results, box: { value: typed, onChange: setTyped, onSubmitEditing: log } };
}
