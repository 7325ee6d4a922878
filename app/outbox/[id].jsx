import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '../../components/form/Form';
import { IdeaFields } from '../../components/ideas/IdeaFields';
import { ReportFields, reportFormSchema } from '../../components/reports/ReportFields';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { useOutbox } from '../../context/OutboxContext';
import { useSession } from '../../context/SessionContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSend } from '../../hooks/useSend';
import { ideaSchema } from '../../rules/ideas';

const FORMS = {
  reports: { schema: reportFormSchema, Fields: ReportFields },
  ideas: { schema: ideaSchema, Fields: IdeaFields },
};

function CorrectionForm({ item: { kind, draftId, values } }) {
  const { t } = useTranslation();
  const { hold } = useOutbox();
  const { schema, Fields } = FORMS[kind];
  const { form, draft } = useDraftForm({
    name: `outbox/${draftId}`,
    schema,
    defaultValues: values,
  });
  const finish = useLeaveGuard({ form, draft });
  const { send, progress } = useSend({ kind, draft, queuedId: draftId, onHandedOver: finish });

  useEffect(() => hold(draftId), [hold, draftId]);

  return (
    <Screen eyebrow={t('outbox.notSent')} title={t('common.edit')}>
      <Scroll>
        <Form form={form} onSubmit={send} progress={progress} submitLabel={t('common.send')}>
          <Fields />
        </Form>
      </Scroll>
    </Screen>
  );
}

export default function EditUnsent() {
  const { id } = useLocalSearchParams();
  const { items } = useOutbox();
  const { user } = useSession();
  // Taken once: the item leaves the outbox when it is sent, a moment before this screen does.
  const [item] = useState(() => items.find(({ draftId }) => draftId === id));
  const isMine = item && item.ownerId === user?.id;
  return isMine ? <CorrectionForm item={item} /> : <Redirect href="/screens/my-reports" />;
}
