import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays } from '../../rules/days';
import { announce } from '../../utils/announce';
import { dayRange } from '../../utils/dates';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const weekName = (monday) => dayRange(monday, addDays(monday, 4));

export function WeekPicker({ monday, onChange }) {
  const { t } = useTranslation();

  function show(week) {
    onChange(week);
    announce(weekName(week));
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={t('canteen.previousWeek')}
        onPress={() => show(addDays(monday, -7))}
      />
      <Text
        role="heading"
        aria-level={2}

        variant="strong"
        className="flex-1 text-center"
      >
        {weekName(monday)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('canteen.nextWeek')}
        onPress={() => show(addDays(monday, 7))}
      />
    </View>
  );
}
