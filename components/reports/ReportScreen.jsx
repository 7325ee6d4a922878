import { useTranslation } from 'react-i18next';
import { village } from '../../rules/village';
import { DetailScreen } from '../ui/Screen';

/** A screen about one report, headed by its number and its category. */
export function ReportScreen({ read, title, children }) {
  const { t } = useTranslation();
  const report = read.data;
  return (
    <DetailScreen
      eyebrow={report ? t('reports.numbered', { number: report.number }) : village.name}
      title={title ?? (report ? t(`reports.categories.${report.category}`) : t('reports.one'))}
      read={read}
    >
      {children}
    </DetailScreen>
  );
}
