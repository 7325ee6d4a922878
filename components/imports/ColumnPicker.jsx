import { useTranslation } from 'react-i18next';
import { plainOptions } from '../../utils/options';
import { Chips } from '../ui/Chips';
import { Fold } from '../ui/Fold';

/** Which of the file's columns feeds one field. */
export function ColumnPicker({ field, headers, value, onChange }) {
  const { t } = useTranslation();
  const title = t(`fields.${field}`);
  const options = [{ value: null, label: t('imports.noColumn') }, ...plainOptions(headers)];
  return (
    <Fold key={value} title={title} detail={value ?? t('imports.noColumn')}>
      <Chips label={title} options={options} value={value} onChange={onChange} />
    </Fold>
  );
}
