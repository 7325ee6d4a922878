import { useTranslation } from 'react-i18next';
import { dateOf } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Wrap } from '../ui/Wrap';
import { CATEGORY_ICONS, STATUS_TONES } from './looks';

export function ReportStatus({ status }) {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]} label={t(`reports.statuses.${status}`)} />;
}

export function ReportRow({ report, href, hasNewReply }) {
  const { t } = useTranslation();
  return (
    <Row
      href={href}
      icon={CATEGORY_ICONS[report.category]}
      tone={STATUS_TONES[report.status]}
      title={t(`reports.categories.${report.category}`)}
      detail={dotted(t('reports.number', { number: report.number }), dateOf(report.createdAt))}
    >
      <Text numberOfLines={2} className="mb-1">
        {report.description}
      </Text>
      <Wrap>
        <ReportStatus status={report.status} />
        {hasNewReply && <Tag tone="danger" icon="chatbubble" label={t('reports.newReply')} />}
      </Wrap>
    </Row>
  );
}
