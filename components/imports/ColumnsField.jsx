import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { plainOptions } from '../../utils/options';
import { Field } from '../form/Field';
import { Chips } from '../ui/Chips';
import { Fold } from '../ui/Fold';

/** Which of the file's columns feeds each field. Only those that are needed and missing are unfolded. */
export function ColumnsField({ fields, preview: { headers, problems } }) {
  const { t } = useTranslation();
  const { value: columns, onChange } = useController({ name: 'columns' }).field;
  const nameOf = (field) => t(`fields.${field}`);
  const missing = problems
    .filter(({ code }) => code === 'missing_column')
    .map(({ field }) => field);
  const others = fields.filter((field) => !missing.includes(field));
  const found = others.filter((field) => columns[field]);

  const pickerOf = (field) => (
    <Chips
      label={nameOf(field)}
      options={[{ value: null, label: t('imports.noColumn') }, ...plainOptions(headers)]}
      value={columns[field] ?? null}
      onChange={(header) => onChange({ ...columns, [field]: header })}
    />
  );

  return (
    <>
      {missing.map((field) => (
        <Field key={field} label={t('imports.columnFor', { field: nameOf(field) })}>
          {pickerOf(field)}
        </Field>
      ))}
      <Fold icon="grid-outline" title={t('imports.columns')} detail={found.map(nameOf).join(', ')}>
        {others.map((field) => (
          // A new key folds the picker away once a column is chosen.
          <Fold
            key={`${field} ${columns[field]}`}
            title={nameOf(field)}
            detail={columns[field] ?? t('imports.noColumn')}
          >
            {pickerOf(field)}
          </Fold>
        ))}
      </Fold>
    </>
  );
}
