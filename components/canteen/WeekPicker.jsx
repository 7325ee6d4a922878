import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays } from '../../rules/days';
import { dayRange } from '../../utils/dates';
import { plainOptions } from '../../utils/options';
import { Chips } from '../ui/Chips';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function WeekPicker({ monday, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={t('canteen.previousWeek')}
        onPress={() => onChange(addDays(monday, -7))}
      />
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="strong"
        className="flex-1 text-center"
      >
        {dayRange(monday, addDays(monday, 4))}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('canteen.nextWeek')}
        onPress={() => onChange(addDays(monday, 7))}
      />
    </View>
  );
}

export function SchoolPicker({ schools, school, onChange }) {
  const { t } = useTranslation();
  if (schools.length < 2) return null;
  return (
    <Chips
      label={t('fields.school')}
      options={plainOptions(schools)}
      value={school}
      onChange={onChange}
    />
  );
}
