import { useTranslation } from 'react-i18next';
import { SignedIn } from '../../components/account/SignedIn';
import { UnsentItems } from '../../components/outbox/UnsentItems';
import { ReportRow } from '../../components/reports/ReportRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useOutbox } from '../../context/OutboxContext';
import { useSession } from '../../context/SessionContext';
import { useNewReplies } from '../../hooks/useNewReplies';
import { useRead } from '../../hooks/useRead';

export default function MyReports() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { hasNewReply } = useNewReplies();
  const { items: unsent, needsSignIn } = useOutbox();
  const read = useRead(user && '/me/reports');
  return (
    <Screen eyebrow={t('more.takePart')} title={t('reports.mine')}>
      <SignedIn reason={needsSignIn ? t('outbox.needsSignIn') : t('reports.signInReason')}>
        <List
          read={read}
          renderItem={(report) => (
            <ReportRow
              report={report}
              href={`/reports/${report.id}`}
              hasNewReply={hasNewReply(report)}
            />
          )}
          header={<UnsentItems />}
          empty={
            unsent.length === 0 && (
              <EmptyState
                icon="megaphone-outline"
                title={t('reports.empty')}
                hint={t('reports.emptyHint')}
              />
            )
          }
        />
      </SignedIn>
    </Screen>
  );
}
