import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { onForeground } from '../utils/foreground';
import { useConnection } from './ConnectionContext';
import { useServices } from './ServicesContext';
import { useApi, useSession } from './SessionContext';

const GUEST_TOPICS = ['general'];

const PushContext = createContext(null);

export function PushProvider({ children }) {
  const { t } = useTranslation();
  const { push } = useServices();
  const { isOnline } = useConnection();
  const { user, setUser } = useSession();
  const api = useApi();
  const gateway = push.gateway(api);
  const [permission, setPermission] = useState(null);
  const topics = user?.alertTopics ?? GUEST_TOPICS;

  useEffect(() => {
    push.nameChannels({
      alerts: t('alerts.channels.alerts'),
      replies: t('alerts.channels.replies'),
    });
  }, [push, t]);

  // Checked again on each return, which may be from the phone's settings.
  useEffect(() => {
    const check = () => push.permission().then(setPermission);
    check();
    return onForeground(check);
  }, [push]);

  // Registering says whose phone this is now, so it is also what detaches it after a sign-out.
  // A failure is made good at the next connection or return to the app.
  useEffect(() => {
    if (!isOnline || permission === null) return;
    if (permission !== 'granted') {
      gateway.unregister().catch(() => {});
      return;
    }
    const register = (token) => gateway.register(token, push.platform, topics);
    const registerThisPhone = () =>
      push
        .token()
        .then(register)
        .catch(() => {});
    registerThisPhone();
    const stops = [
      onForeground(registerThisPhone),
      push.onTokenChange((token) => register(token).catch(() => {})),
    ];
    return () => stops.forEach((stop) => stop());
  }, [push, gateway, permission, isOnline, topics]);

  const value = {
    permission,
    topics,
    askPermission: async () => setPermission(await push.requestPermission()),
    setTopics: async (chosen) => setUser(await gateway.updateTopics(chosen)),
  };
  return <PushContext value={value}>{children}</PushContext>;
}

export const usePush = () => use(PushContext);
