import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCall } from '../../hooks/useCall';
import { readable } from '../../rules/phoneNumbers';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const withoutScheme = (url) => url.replace(/^https?:\/\/(www\.)?|\/$/gi, '');

/** The ways to reach someone, leaving out those that are not known. */
export function ContactRows({ phone, email, website, address, hours }) {
  const { t } = useTranslation();
  const call = useCall();
  const [open] = useAction(useServices().links.open);
  return (
    <View className="gap-2.5">
      {phone && (
        <Row
          icon="call-outline"
          tone="success"
          title={readable(phone)}
          detail={t('contact.call')}
          onPress={() => call(phone)}
        />
      )}
      {email && (
        <Row
          icon="mail-outline"
          role="link"
          title={email}
          detail={t('contact.write')}
          onPress={() => open(`mailto:${email}`)}
        />
      )}
      {website && (
        <Row
          icon="globe-outline"
          role="link"
          title={withoutScheme(website)}
          detail={t('contact.openWebsite')}
          onPress={() => open(website)}
        />
      )}
      {hours && (
        <Row icon="time-outline" tone="warning" title={t('fields.hours')}>
          <Text tone="muted">{hours}</Text>
        </Row>
      )}
      {address && (
        <Row icon="location-outline" tone="violet" title={t('fields.address')}>
          <Text tone="muted">{address}</Text>
        </Row>
      )}
    </View>
  );
}
