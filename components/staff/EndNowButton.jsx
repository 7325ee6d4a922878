import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { subjectOf } from '../../utils/paths';
import { showSuccess } from '../../utils/toast';
import { ConfirmButton } from '../ui/ConfirmButton';

/** Ends an alert or closes a poll ahead of its time. `texts` names the group of its words. */
export function EndNowButton({ path, texts, onEnded }) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const { label, done, ...question } = t(texts, { returnObjects: true });

  async function end() {
    await api.post(path);
    showSuccess(done);
    onEnded();
    refresh(subjectOf(path));
  }

  return (
    <ConfirmButton
      variant="outline"
      icon="stop-circle-outline"
      label={label}
      question={question}
      action={end}
    />
  );
}
