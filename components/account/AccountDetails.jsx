import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { readable } from '../../rules/phoneNumbers';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { LeaveButtons } from './LeaveButtons';

export function AccountDetails() {
  const { t } = useTranslation();
  const { displayName, phone, provider, code } = useSession().user;
  return (
    <Scroll>
      <Card>
        <Text variant="heading">{displayName ?? t('account.noName')}</Text>
        {phone && <Text>{readable(phone)}</Text>}
        <Text tone="muted">{t(`account.providers.${provider}`)}</Text>
        <Button
          variant="outline"
          icon="create-outline"
          label={t('account.editProfile')}
          href="/screens/profile"
        />
      </Card>
      <Card>
        <Text variant="eyebrow" tone="muted">
          {t('account.code')}
        </Text>
        <Text variant="heading" selectable className="tracking-[3px]">
          {code}
        </Text>
        <Text variant="small" tone="muted">
          {t('account.codeHint')}
        </Text>
      </Card>
      <Row
        href="/screens/privacy"
        icon="shield-checkmark-outline"
        tone="success"
        title={t('account.privacyLink')}
      />
      <LeaveButtons />
    </Scroll>
  );
}
