import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { swapped } from '../../utils/lists';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { Field, Problem } from './Field';

/** An ordered list of short texts: steps, documents, a poll's options. `lineLabel(1)` names one. */
export function LinesField({
  name,
  label,
  lineLabel,
  addLabel,
  isOptional,
  multiline,
  min = 0,
  max = Infinity,
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const { value: lines, onChange } = field;
  const { error } = fieldState;

  return (
    <Field label={label} isOptional={isOptional} problem={error?.message ?? error?.root?.message}>
      {lines.map((line, index) => {
        const title = lineLabel(index + 1);
        const problem = error?.[index]?.message ?? error?.[index]?.label?.message;
        return (
          <View key={index} className="gap-2">
            <View className="flex-row items-center gap-2">
              <Text variant="strong" className="flex-1">
                {title}
              </Text>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={t('forms.moveUp', { label: title })}
                  onPress={() => onChange(swapped(lines, index, index - 1))}
                />
              )}
              {lines.length > min && (
                <IconButton
                  icon="trash-outline"
                  tone="danger"
                  label={t('forms.remove', { label: title })}
                  onPress={() => onChange(lines.filter((_, other) => other !== index))}
                />
              )}
            </View>
            <Input
              label={title}
              value={line}
              multiline={multiline}
              hasProblem={Boolean(problem)}
              onChangeText={(typed) =>
                onChange(lines.map((text, other) => (other === index ? typed : text)))
              }
            />
            <Problem label={title} problem={problem} />
          </View>
        );
      })}
      {lines.length < max && (
        <Button
          variant="outline"
          icon="add"
          label={addLabel}
          onPress={() => onChange([...lines, ''])}
        />
      )}
    </Field>
  );
}
