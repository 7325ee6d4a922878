import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../context/OutboxContext';
import { useSession } from '../context/SessionContext';
import { showError, showInfo, showSuccess } from '../utils/toast';

/**
 * Hands a form's report or idea to the outbox, then calls `onHandedOver`. A guest is taken to
 * Sign in instead. `queuedId` is given when the form is correcting an item that is waiting.
 */
export function useSend({ kind, draft, queuedId, onHandedOver }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const outbox = useOutbox();
  const [draftId, setDraftId] = useState(() => queuedId ?? randomUUID());

  async function send(values) {
    if (!user) return router.navigate('/screens/sign-in');

    // The outbox and the saved draft never both hold it, or a restart would offer to send it twice.
    const outcome = await outbox.submit({ kind, draftId, values }, draft.forget).catch((error) => {
      draft.keep();
      throw error;
    });

    if (outcome === 'sent') showSuccess(t('outbox.sent'));
    else if (outcome === 'too_slow') showError(t('outbox.tooSlow'), outbox.sendNow);
    else showInfo(t('outbox.queued'));
    setDraftId(randomUUID());
    await onHandedOver();
  }

  const progress = outbox.items.find((item) => item.draftId === draftId)?.progress ?? null;
  return { send, progress };
}
