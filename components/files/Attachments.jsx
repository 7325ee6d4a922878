import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useApi } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { pdfDetail } from '../../utils/fileSize';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function Attachments({ attachments }) {
  const { t } = useTranslation();
  const api = useApi();
  const [open] = useAction(useServices().links.openDocument);
  if (attachments.length === 0) return null;
  return (
    <Section title={t('files.attachments')}>
      {attachments.map(({ id, name, size, url }) => (
        <Row
          key={id}
          role="link"
          icon="document-attach-outline"
          tone="danger"
          title={name}
          detail={pdfDetail(size)}
          onPress={() => open(api.urlOf(url))}
        />
      ))}
    </Section>
  );
}
