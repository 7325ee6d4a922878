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
import { UploadProgress } from '../../components/ui/UploadProgress';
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
  const current = useOutbox().items.find(({ draftId }) => draftId === id);
  // Taken once, as soon as no try is under way: when it is sent, the item leaves the outbox a
  // moment before this screen does.
  const [item, setItem] = useState(null);
  if (!item && current?.progress === null) setItem(current);

  if (item) return <CorrectionForm item={item} />;
  if (!current) return <Redirect href="/screens/my-reports" />;
  return (
    <Scroll>
      <UploadProgress progress={current.progress} />
    </Scroll>
  );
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
