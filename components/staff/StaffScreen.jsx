import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';

export function StaffScreen({ kind, children }) {
  const { t } = useTranslation();
  return (
    <Screen eyebrow={t('staff.title')} title={t(`staff.kinds.${kind}.title`)}>
      {children}
    </Screen>
  );
}
