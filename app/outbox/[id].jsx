import { Redirect, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignedIn } from '../../components/account/SignedIn';
import { Form } from '../../components/form/Form';
import { RestoredNotice } from '../../components/form/RestoredNotice';
import { IdeaFields } from '../../components/ideas/IdeaFields';
import { ReportFields, reportFormSchema } from '../../components/reports/ReportFields';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { useOutbox } from '../../context/OutboxContext';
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

  useLayoutEffect(() => hold(draftId), [hold, draftId]);

  return (
    <Scroll>
      <RestoredNotice draft={draft} />
      <Form form={form} onSubmit={send} progress={progress} submitLabel={t('common.send')}>
        <Fields />
      </Form>
    </Scroll>
  );
}

function Correction() {
  const { id } = useLocalSearchParams();
  const { items } = useOutbox();
  // Taken once: the item leaves the outbox when it is sent, a moment before this screen does.
  const [item] = useState(() => items.find(({ draftId }) => draftId === id));
  const isResting = item?.progress === null;
  return isResting ? <CorrectionForm item={item} /> : <Redirect href="/screens/my-reports" />;
}

export default function EditUnsent() {
  const { t } = useTranslation();
  return (
    <Screen eyebrow={t('outbox.notSent')} title={t('common.edit')}>
      <SignedIn reason={t('reports.signInReason')}>
        <Correction />
      </SignedIn>
    </Screen>
  );
}
