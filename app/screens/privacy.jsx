import { useTranslation } from 'react-i18next';
import { Statement } from '../../components/account/Statement';
import { ActionButton } from '../../components/ui/Button';
import { useServices } from '../../context/ServicesContext';
import { useApi, useSession } from '../../context/SessionContext';

export default function Privacy() {
  const { t } = useTranslation();
  const api = useApi();
  const { user } = useSession();
  const { sharing } = useServices();

  async function exportMyData() {
    const text = JSON.stringify(await api.get('/me/export'), null, 2);
    await sharing.shareFile({ name: t('privacy.exportFile'), mimeType: 'application/json', text });
  }

  return (
    <Statement name="privacy">
      {user && (
        <ActionButton icon="download-outline" label={t('privacy.export')} action={exportMyData} />
      )}
    </Statement>
  );
}
