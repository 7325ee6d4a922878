import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/useCall';
import { readable } from '../../rules/phoneNumbers';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function EmergencyRow({ entry: { label, number, smsOnly }, tone = 'danger' }) {
  const { t } = useTranslation();
  const call = useCall();
  return (
    <Row
      icon={smsOnly ? 'chatbubble-ellipses' : 'call'}
      tone={tone}
      title={label}
      detail={smsOnly && t('emergency.smsOnly')}
      aria-label={t(smsOnly ? 'emergency.text' : 'emergency.call', {
        label,
        number: readable(number),
      })}
      onPress={() => call(number, { smsOnly })}
    >
      <Text variant="title" tone={tone}>
        {readable(number)}
      </Text>
    </Row>
  );
}
