import { useTranslation } from 'react-i18next';
import { PAGE_LOOKS } from '../../../components/info/PageRow';
import { OrderedList } from '../../../components/staff/OrderedList';
import { dotted } from '../../../utils/dotted';

export default function StaffPages() {
  const { t } = useTranslation();
  return (
    <OrderedList
      kind="info"
      describe={({ kind, title, theme }) => ({
        ...PAGE_LOOKS[kind],
        title,
        detail: dotted(t(`info.kinds.${kind}`), theme),
      })}
    />
  );
}
