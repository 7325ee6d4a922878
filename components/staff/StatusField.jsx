import { useTranslation } from 'react-i18next';
import { PUBLICATION_STATUSES } from '../../rules/publishing';
import { translatedOptions } from '../../utils/options';
import { ChoiceField } from '../form/ChoiceField';

export function StatusField() {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="status"
      label={t('fields.status')}
      hint={t('staff.draftHint')}
      options={translatedOptions(PUBLICATION_STATUSES, 'staff.statuses')}
    />
  );
}
