import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useApi } from '../../context/SessionContext';
import { ActionButton } from '../ui/Button';

/** Shares a link to an item's public `page`, which opens without the app. */
export function ShareButton({ title, detail, page }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const api = useApi();
  const message = [title, detail, api.urlOf(page)].filter(Boolean).join('\n');
  return (
    <ActionButton
      variant="outline"
      icon="share-social-outline"
      label={t('common.share')}
      action={() => sharing.shareText({ title, message })}
    />
  );
}
