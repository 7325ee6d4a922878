import { useTranslation } from 'react-i18next';
import { NotSentYet } from '../../components/account/NotSentYet';
import { Form } from '../../components/form/Form';
import { RestoredNotice } from '../../components/form/RestoredNotice';
import { IdeaFields } from '../../components/ideas/IdeaFields';
import { WillWaitNotice } from '../../components/outbox/WillWaitNotice';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSend } from '../../hooks/useSend';
import { ideaSchema } from '../../rules/ideas';

const BLANK = { title: '', text: '', theme: null };

export default function NewIdea() {
  const { t } = useTranslation();
  const { form, draft } = useDraftForm({ name: 'idea', schema: ideaSchema, defaultValues: BLANK });
  const finish = useLeaveGuard({ form, draft });
  const { send, isBackFromSignIn } = useSend({
    kind: 'ideas',
    draft,
    onHandedOver: () => finish('/ideas'),
  });

  return (
    <Screen eyebrow={t('more.takePart')} title={t('ideas.new')}>
      <Scroll>
        <Text tone="muted">{t('ideas.hint')}</Text>
        <RestoredNotice draft={draft} />
        <Form
          form={form}
          onSubmit={send}
          submitLabel={t('common.send')}
          submitIcon="paper-plane-outline"
        >
          <IdeaFields />
          <WillWaitNotice />
          {isBackFromSignIn && <NotSentYet button={t('common.send')} />}
        </Form>
      </Scroll>
    </Screen>
  );
}
