import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { ActionButton } from './Button';
import { Notice } from './Notice';

/** Says why the app needs something that was denied, and leads to where it can be allowed. */
export function PermissionNotice({ message }) {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Notice kind="warning" message={message}>
      <ActionButton
        variant="outline"
        icon="settings-outline"
        label={t('common.openSettings')}
        action={links.openSettings}
      />
    </Notice>
  );
}
