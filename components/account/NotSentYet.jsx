import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

/** Signing in feels like the end of the job, so this names the `button` that is. */
export function NotSentYet({ button }) {
  const { t } = useTranslation();
  return <Notice kind="warning" message={t('account.notSentYet', { button })} />;
}
