import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { MAX_IMPORT_BYTES } from '../rules/imports';
import { isRefusalToShow } from '../utils/api';
import { withQuery } from '../utils/paths';
import { showSuccess } from '../utils/toast';
import { useAction } from './useAction';
import { useGoBack } from './useGoBack';
import { useUpload } from './useUpload';

/**
 * The steps of an import: pick a file, preview it, adjust the choices (school, type, columns…)
 * and preview again, then confirm. Only the last step stores anything.
 */
export function useImport(kind) {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const { documents, sharing } = useServices();
  const { refresh } = useContent();
  const { upload, progress } = useUpload();
  const goBack = useGoBack();
  const [{ file, preview, refusal }, setReading] = useState({});
  const path = `/staff/imports/${kind}`;

  const [read] = useAction(async (picked) => {
    const outcome = await upload(path, { file: picked.part }).then(
      (answer) => ({ preview: answer }),
      (error) => {
        if (!isRefusalToShow(error)) throw error;
        return { refusal: error };
      },
    );
    setReading({ file: picked, ...outcome });
  });

  return {
    file,
    preview,
    refusal,
    progress,
    async pickFile() {
      const picked = await documents.pick('any');
      if (!picked) return;
      const isTooLarge = picked.size > MAX_IMPORT_BYTES;
      setReading({ file: picked, refusal: isTooLarge ? { code: 'too_large' } : undefined });
      if (!isTooLarge) await read(picked);
    },
    async readAgain(choices) {
      const columns = JSON.stringify(choices.columns);
      const answer = await upload(path, { ...choices, columns, file: file.part });
      // Another file may have been picked in the meantime.
      setReading((latest) => (latest.file === file ? { file, preview: answer } : latest));
      return answer;
    },
    async confirm() {
      const { data } = await api.upload('post', `${path}/confirm`, { items: preview.items });
      showSuccess(t('imports.done', data));
      goBack();
      refresh(kind);
    },
    async shareTemplate() {
      await sharing.shareFile(
        await api.get(withQuery(`${path}/template`, { language: i18n.language })),
      );
    },
  };
}
