import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { REPORT_CATEGORIES } from '../../rules/reports';
import { Field } from '../form/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CATEGORY_ICONS } from './looks';

export function CategoryField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'category' });
  const width = useLargeText() ? 'basis-[45%]' : 'basis-[30%]';

  return (
    <Field label={t('fields.category')} problem={fieldState.error?.message}>
      <View
        role="radiogroup"
        aria-label={t('fields.category')}
        className="flex-row flex-wrap gap-2"
      >
        {REPORT_CATEGORIES.map((category) => {
          const isChosen = field.value === category;
          const label = t(`reports.categories.${category}`);
          const tone = isChosen ? 'white' : 'ink';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={label}
              isChosen={isChosen}
              onPress={() => field.onChange(category)}
              className={`grow items-center justify-center gap-1 rounded-2xl border-2 px-1 py-3 ${width} ${isChosen ? 'border-primary bg-primary' : 'border-border bg-card'}`}
            >
              <Icon name={CATEGORY_ICONS[category]} tone={tone} size={24} />
              <Text variant="label" tone={tone} className="max-w-full text-center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
