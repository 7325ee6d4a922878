import { createContext, use, useEffect, useRef } from 'react';
import { SWRConfig, useSWRConfig } from 'swr';
import { EVERYONE } from '../utils/answers';
import { isRefusal } from '../utils/api';
import { onForeground } from '../utils/foreground';
import { subjectOf } from '../utils/paths';
import { useConnection } from './ConnectionContext';
import { useSession } from './SessionContext';
import { useStorage } from './StorageContext';

const SWR_OPTIONS = {
  provider: () => new Map(),
  // An unchanged answer is the same object, so there is no need to compare 5,000 entries.
  compare: Object.is,
  shouldRetryOnError: (error) => !isRefusal(error),
  // Returning to the app and to the network are handled below, with the phone's own signals.
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
};

const OVERVIEW_SUBJECTS = ['reports', 'ideas'];

const ContentContext = createContext(null);

function isAbout(path, subject) {
  if (path === '/staff/overview') return OVERVIEW_SUBJECTS.includes(subject);
  return subjectOf(path) === subject;
}

function Content({ children }) {
  const { mutate } = useSWRConfig();
  const { answers } = useStorage();
  const { isOnline } = useConnection();
  const reader = useSession().user?.id ?? 'guest';
  const wasOnline = useRef(isOnline);

  const content = {
    reader,
    /** Reads again whatever is on screen about a subject, such as `news`. */
    refresh: (subject) => mutate((key) => key.path && isAbout(key.path, subject)),
    refreshAll: () => mutate((key) => key.path),
  };
  const { refreshAll } = content;

  useEffect(() => onForeground(refreshAll), [refreshAll]);

  useEffect(() => {
    if (isOnline && !wasOnline.current) refreshAll();
    wasOnline.current = isOnline;
  }, [isOnline, refreshAll]);

  useEffect(() => {
    answers.forgetAccountsOtherThan(reader);
    mutate((key) => ![EVERYONE, reader].includes(key.owner), undefined, { revalidate: false });
  }, [answers, mutate, reader]);

  return <ContentContext value={content}>{children}</ContentContext>;
}

export function ContentProvider({ children }) {
  return (
    <SWRConfig value={SWR_OPTIONS}>
      <Content>{children}</Content>
    </SWRConfig>
  );
}

export const useContent = () => use(ContentContext);
