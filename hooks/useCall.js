import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { dialable } from '../rules/phoneNumbers';
import { showInfo } from '../utils/toast';
import { useAction } from './useAction';

/** Gives `call(number, { smsOnly })`, which copies the number on a device that cannot call. */
export function useCall() {
  const { t } = useTranslation();
  const { calls } = useServices();
  const [call] = useAction(async (number, options) => {
    const start = options?.smsOnly ? calls.text : calls.call;
    if (await start(dialable(number))) return;
    await setStringAsync(number);
    showInfo(t('contact.copied', { number }));
  });
  return call;
}
