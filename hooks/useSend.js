import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../context/OutboxContext';
import { useSession } from '../context/SessionContext';
import { isRefusal } from '../utils/api';
import { errorMessage } from '../utils/messages';
import { showError, showInfo, showSuccess } from '../utils/toast';

/**
 * Hands a form's report or idea to the outbox, then calls `onHandedOver`. A guest is taken to
 * Sign in instead. `queuedId` is given when the form is correcting an item that is waiting.
 */
export function useSend({ kind, draft, queuedId, onHandedOver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const outbox = useOutbox();
  const draftId = queuedId ?? draft.id;

  // The form shows a refusal, but its author may have gone elsewhere during a slow upload.
  function tellIfAway(error) {
    const isUnseen = isRefusal(error) && error.code !== 'unauthorized' && !navigation.isFocused();
    if (isUnseen) showError(`${t('outbox.notSent')}. ${errorMessage(error.code)}`);
    throw error;
  }

  async function send(values) {
    if (!user) return router.navigate('/screens/sign-in');

    const outcome = await outbox.submit({ kind, draftId, values }, draft).catch(tellIfAway);
    if (outcome === 'discarded') return;

    if (outcome === 'sent') showSuccess(t('outbox.sent'));
    else if (outcome === 'too_slow') showError(t('outbox.tooSlow'), outbox.sendNow);
    else if (outcome === 'unreachable') showInfo(t('outbox.queued'));
    else showError(t('outbox.notSent'));
    await onHandedOver();
  }

  const progress = outbox.items.find((item) => item.draftId === draftId)?.progress ?? null;
  return { send, progress };
}
