import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/dotted';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function Duplicates({ duplicates }) {
  const { t } = useTranslation();
  if (duplicates.length === 0) return null;
  return (
    <Section title={t('triage.duplicates')}>
      {duplicates.map(({ id, number, description, status, metres }) => (
        <Row
          key={id}
          href={`/staff/reports/${id}`}
          icon="copy-outline"
          tone="warning"
          title={t('reports.numbered', { number })}
          detail={dotted(t('triage.metresAway', { metres }), t(`reports.statuses.${status}`))}
        >
          <Text numberOfLines={2}>{description}</Text>
        </Row>
      ))}
    </Section>
  );
}
