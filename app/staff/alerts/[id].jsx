import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Delivery, useDeliveryRefresh } from '../../../components/alerts/Delivery';
import { ExpiryField } from '../../../components/alerts/ExpiryField';
import { Reach, useReachMessage } from '../../../components/alerts/Reach';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { EndNowButton } from '../../../components/staff/EndNowButton';
import { Notice } from '../../../components/ui/Notice';
import { useConfirm } from '../../../context/DialogContext';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { alertSchema, TOPICS } from '../../../rules/alerts';
import { translatedOptions } from '../../../utils/options';

const BLANK = { topic: null, title: '', body: '', expiresAt: null, sendPush: true };

export default function AlertComposer() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const confirm = useConfirm();
  const now = useNow();
  const reachMessage = useReachMessage();
  const path = `/staff/alerts/${id}`;
  const { data: sent } = useRead(id === 'new' ? null : path);
  useDeliveryRefresh(path, sent ? [sent] : []);

  const confirmSending = (alert) =>
    confirm({
      title: t('alerts.sendQuestion'),
      message: `${alert.title}\n\n${reachMessage(alert)}`,
      confirmLabel: t('alerts.confirmSend'),
      isDangerous: true,
    });

  return (
    <Editor
      kind="alerts"
      schema={alertSchema}
      blank={BLANK}
      confirmNew={confirmSending}
      createLabel={t('alerts.send')}
      createdMessage={({ isRepeat }) => (isRepeat ? t('alerts.sentBefore') : t('alerts.sent'))}
      renderActions={({ expiresAt }, close) =>
        expiresAt > now && (
          <EndNowButton path={`${path}/end`} texts="alerts.endNow" onEnded={close} />
        )
      }
    >
      {sent && (
        <Notice message={t('alerts.editNeverPushes')}>
          <Delivery alert={sent} />
        </Notice>
      )}
      <ChoiceField
        name="topic"
        label={t('alerts.topic')}
        options={translatedOptions(TOPICS, 'alerts.topics')}
      />
      <TextField name="title" label={t('fields.title')} />
      <TextField name="body" label={t('alerts.message')} multiline />
      <ExpiryField />
      {id === 'new' && (
        <>
          <SwitchField name="sendPush" label={t('alerts.sendPush')} />
          <Reach />
        </>
      )}
    </Editor>
  );
}
