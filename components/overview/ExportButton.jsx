import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useApi } from '../../context/SessionContext';
import { withQuery } from '../../utils/paths';
import { ActionButton } from '../ui/Button';

// Years of reports take longer on a poor signal than an ordinary call is allowed.
const TIMEOUT_MS = 120_000;

export function ExportButton() {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const { sharing } = useServices();

  async function exportReports() {
    const url = withQuery('/staff/reports.csv', { language: i18n.language });
    const { data: csv } = await api.request({ url, timeout: TIMEOUT_MS });
    // Reading an answer as text drops its byte order mark, without which Excel garbles accents.
    const text = csv.replace(/^\ufeff?/, '\ufeff');
    await sharing.shareFile({ name: t('overview.exportFile'), mimeType: 'text/csv', text });
  }

  return (
    <ActionButton
      variant="outline"
      icon="download-outline"
      label={t('overview.export')}
      action={exportReports}
    />
  );
}
