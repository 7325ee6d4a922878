import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../context/OutboxContext';
import { isRefusalToShow } from '../utils/api';
import { errorMessage } from '../utils/messages';
import { showError, showInfo, showSuccess } from '../utils/toast';
import { useSignInFirst } from './useSignInFirst';

/**
 * Hands a form's report or idea to the outbox, then calls `onHandedOver`. A guest is taken to
 * Sign in instead. `queuedId` is given when the form is correcting an item that is waiting.
 */
export function useSend({ kind, draft, queuedId, onHandedOver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maySend, isBack } = useSignInFirst();
  const outbox = useOutbox();
  const draftId = queuedId ?? draft.id;

  // The form shows a refusal, but its author may have gone elsewhere during a slow upload.
  function tellIfAway(error) {
    const isUnseen = isRefusalToShow(error) && !navigation.isFocused();
    if (isUnseen) showError(`${t('outbox.notSent')}. ${errorMessage(error.code)}`);
    throw error;
  }

  async function send(values) {
    if (!maySend()) return;

    const outcome = await outbox.submit({ kind, draftId, values }, draft).catch(tellIfAway);
    if (outcome === 'discarded') return;

    if (outcome === 'sent') showSuccess(t('outbox.sent'));
    else if (outcome === 'too_slow') showError(t('outbox.tooSlow'), outbox.sendNow);
    else if (outcome === 'unreachable') showInfo(t('outbox.queued'));
    else showError(t('outbox.notSent'));
    await onHandedOver();
  }

  const progress = outbox.items.find((item) => item.draftId === draftId)?.progress ?? null;
  return { send, progress, isBackFromSignIn: isBack };
}
