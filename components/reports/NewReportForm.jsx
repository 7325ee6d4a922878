import { useTranslation } from 'react-i18next';
import { useSend } from '../../hooks/useSend';
import { NotSentYet } from '../account/NotSentYet';
import { Form } from '../form/Form';
import { RestoredNotice } from '../form/RestoredNotice';
import { WillWaitNotice } from '../outbox/WillWaitNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ReportFields } from './ReportFields';

export function NewReportForm({ form, draft, onHandedOver }) {
  const { t } = useTranslation();
  const { send, progress, isBackFromSignIn } = useSend({ kind: 'reports', draft, onHandedOver });
  return (
    <>
      <RestoredNotice draft={draft} />
      <Form
        form={form}
        onSubmit={send}
        progress={progress}
        submitLabel={t('common.send')}
        submitIcon="paper-plane-outline"
      >
        <ReportFields key={draft.id} />
        {isBackFromSignIn ? (
          <NotSentYet button={t('common.send')} />
        ) : (
          <Notice icon="moon-outline" message={t('reports.notWatchedAtNight')}>
            <Button
              variant="danger"
              icon="call"
              label={t('emergency.title')}
              href="/screens/emergency"
            />
          </Notice>
        )}
        <WillWaitNotice />
      </Form>
    </>
  );
}
