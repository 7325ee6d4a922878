import { createContext, use, useEffect, useReducer, useState } from 'react';
import { createApi, isRefusal } from '../utils/api';
import { onForeground } from '../utils/foreground';
import { NO_SESSIONS, sessionsReducer } from '../utils/sessions';
import { useConnection } from './ConnectionContext';
import { useServices } from './ServicesContext';
import { useStorage } from './StorageContext';

const SessionContext = createContext(null);
const ApiContext = createContext(null);

export function SessionProvider({ children }) {
  const { http, sessionStore } = useServices();
  const { isOnline, noteReach } = useConnection();
  const atStartUp = useStorage().sessions ?? NO_SESSIONS;
  const [sessions, dispatch] = useReducer(sessionsReducer, atStartUp);
  const [signOutCount, setSignOutCount] = useState(0);
  const token = sessions.current?.token;
  const user = sessions.current?.user ?? null;
  const endedToken = sessions.endedTokens[0];

  const api = createApi(http, {
    token,
    onReach: noteReach,
    onSessionEnded: () => dispatch({ type: 'expired', token }),
    onRoleLost: () => dispatch({ type: 'userChanged', token, user: { role: 'resident' } }),
  });

  // Only changes are written, so a keystore that could not be read this time keeps its session.
  useEffect(() => {
    if (sessions !== atStartUp) sessionStore.write(sessions);
  }, [sessionStore, sessions, atStartUp]);

  // The role and the topics can be changed from another phone. Offline, the last known ones stand.
  useEffect(() => {
    if (!token || !isOnline) return;
    const readUser = () =>
      api.get('/me').then(
        (fresh) => dispatch({ type: 'userChanged', token, user: fresh }),
        () => {},
      );
    readUser();
    return onForeground(readUser);
  }, [api, token, isOnline]);

  useEffect(() => {
    if (!endedToken || !isOnline) return;
    const forget = () => dispatch({ type: 'serverTold', token: endedToken });
    createApi(http, { token: endedToken })
      .delete('/auth/session')
      .then(forget, (error) => isRefusal(error) && forget());
  }, [http, endedToken, isOnline]);

  const session = {
    user,
    isStaff: user?.role === 'staff',
    signOutCount,
    async signIn(provider, credentials) {
      const answer = await api.post(`/auth/${provider}`, credentials);
      dispatch({ type: 'signedIn', token: answer.token, user: answer.user });
      return answer;
    },
    setUser: (fresh) => dispatch({ type: 'userChanged', token, user: fresh }),
    signOut() {
      dispatch({ type: 'signedOut', token });
      setSignOutCount((count) => count + 1);
    },
  };

  return (
    <SessionContext value={session}>
      <ApiContext value={api}>{children}</ApiContext>
    </SessionContext>
  );
}

export const useSession = () => use(SessionContext);

/** The API, as whoever is signed in. */
export const useApi = () => use(ApiContext);
