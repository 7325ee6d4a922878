import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REPEATS } from '../../rules/collections';
import { translatedOptions } from '../../utils/options';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { ListedDaysField } from './ListedDaysField';

const INTERVALS = [1, 2, 3, 4];

export function RepeatFields() {
  const { t } = useTranslation();
  const repeat = useWatch({ name: 'repeat' });
  return (
    <>
      <ChoiceField
        name="repeat"
        label={t('collections.repeat')}
        options={translatedOptions(REPEATS, 'collections.repeats')}
      />
      {repeat === 'listed' ? (
        <ListedDaysField />
      ) : (
        <>
          <ChoiceField
            name="interval"
            label={t('collections.howOften')}
            options={INTERVALS.map((count) => ({
              value: count,
              label: t(`collections.every.${repeat}`, { count }),
            }))}
          />
          <DateField
            name="firstDay"
            label={t('fields.firstDay')}
            hint={t(`collections.firstDayHints.${repeat}`)}
          />
          <DateField name="lastDay" label={t('fields.lastDay')} isOptional />
        </>
      )}
    </>
  );
}
