import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';

const LOOKS = {
  association: { icon: 'people-outline', tone: 'violet' },
  shop: { icon: 'basket-outline', tone: 'warning' },
  business: { icon: 'briefcase-outline', tone: 'accent' },
  health: { icon: 'medkit-outline', tone: 'success' },
};

export function EntryRow({ entry, href = `/directory/${entry.id}` }) {
  const { t } = useTranslation();
  return (
    <Row
      href={href}
      {...LOOKS[entry.type]}
      title={entry.name}
      detail={entry.category ?? t(`directory.types.${entry.type}`)}
    />
  );
}
