import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/DialogContext';
import { useApi } from '../context/SessionContext';

/**
 * Saves a new item under its draft's id, and gives the server's response. A restored draft may have
 * been stored already and since written over with something else, so it replaces nothing unasked.
 */
export function useSaveNew(path) {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const [spareId] = useState(randomUUID);

  const isStored = (id) =>
    api.get(`${path}/${id}`).then(Boolean, (error) => {
      if (error.status !== 404) throw error;
      return false;
    });

  return async (values, draft) => {
    const mustAsk = draft.wasRestored && (await isStored(draft.id));
    const keepsBoth = mustAsk && !(await confirm(t('staff.savedBefore', { returnObjects: true })));
    return api.request({
      method: 'post',
      url: path,
      data: { ...values, draftId: keepsBoth ? spareId : draft.id },
    });
  };
}
