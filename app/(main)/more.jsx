import { useTranslation } from 'react-i18next';
import { PAGE_LOOKS } from '../../components/info/PageRow';
import {
  CanteenRow,
  CollectionsRow,
  MyReportsRow,
  PollsRow,
  StaffRow,
} from '../../components/more/LiveRows';
import { Row } from '../../components/ui/Row';
import { Scroll } from '../../components/ui/Scroll';
import { Section } from '../../components/ui/Section';
import { TabTitle } from '../../components/ui/TabTitle';
import { useSession } from '../../context/SessionContext';

export default function More() {
  const { t } = useTranslation();
  const { user, isStaff } = useSession();
  return (
    <Scroll>
      <TabTitle eyebrow={t('more.eyebrow')} title={t('tabs.more')} />
      {isStaff && <StaffRow />}
      <Section title={t('more.dailyLife')}>
        <Row
          href="/screens/procedures"
          {...PAGE_LOOKS.procedure}
          title={t('info.procedure.title')}
        />
        <Row
          href="/screens/practical"
          {...PAGE_LOOKS.practical}
          title={t('info.practical.title')}
        />
        <CanteenRow />
        <CollectionsRow />
        <Row href="/screens/town-hall" icon="business-outline" title={t('townHall.yours')} />
      </Section>
      <Section title={t('more.takePart')}>
        <PollsRow />
        <MyReportsRow />
      </Section>
      <Section title={t('more.you')}>
        <Row
          href="/screens/alert-settings"
          icon="notifications-outline"
          tone="danger"
          title={t('alerts.settings')}
        />
        <Row
          href="/screens/account"
          icon="person-outline"
          title={t('account.title')}
          detail={user ? user.displayName : t('account.notSignedIn')}
        />
        <Row
          href="/screens/privacy"
          icon="shield-checkmark-outline"
          tone="success"
          title={t('privacy.title')}
        />
      </Section>
    </Scroll>
  );
}
