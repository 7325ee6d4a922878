import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/useCall';
import { readable } from '../../rules/phoneNumbers';
import { Row } from '../ui/Row';

/** Who sent a report or an idea, for staff. With a phone number, a tap calls them. */
export function AuthorRow({ item: { author, contactPhone, phonedIn } }) {
  const { t } = useTranslation();
  const call = useCall();
  const phone = contactPhone ?? author?.phone;
  const withoutAccount = phonedIn ? t('triage.phonedIn') : t('triage.noAuthor');
  const name = author ? (author.displayName ?? t('account.noName')) : withoutAccount;

  if (!phone) return <Row icon="person-outline" tone="muted" title={name} />;
  return (
    <Row
      icon="call-outline"
      tone="success"
      title={name}
      detail={t('triage.callOn', { phone: readable(phone) })}
      onPress={() => call(phone)}
    />
  );
}
