import { useTranslation } from 'react-i18next';
import { ContentList } from '../../../components/staff/ContentList';
import { KIND_LOOKS } from '../../../components/staff/kinds';
import { Row } from '../../../components/ui/Row';
import { dotted } from '../../../utils/dotted';

export default function StaffCollections() {
  const { t } = useTranslation();
  return (
    <ContentList
      kind="collections"
      renderItem={({ label, area, repeat, interval }, href) => (
        <Row
          href={href}
          {...KIND_LOOKS.collections}
          title={label}
          detail={dotted(
            area ?? t('collections.wholeVillage'),
            t(`collections.every.${repeat}`, { count: interval }),
          )}
        />
      )}
    />
  );
}
