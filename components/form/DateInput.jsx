import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../hooks/useNow';
import { dayOf, instantAt, timeOf, weekdayAndDate } from '../../utils/dates';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Wrap } from '../ui/Wrap';

export const USUAL_TIME = '12:00';

/**
 * Picks a plain day or, `withTime`, an instant, with the phone's own pickers.
 * When there is no value yet, the picker opens on `suggestion`, or today.
 */
export function DateInput({ label, value, onChange, withTime, suggestion, canClear }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const [openMode, setOpenMode] = useState(null);
  const isUnconfirmed = useRef(false);

  const start = value ?? suggestion;
  const day = start ? dayOf(start) : today;
  const time = start && withTime ? timeOf(start) : USUAL_TIME;
  const change = (newDay, newTime) => onChange(withTime ? instantAt(newDay, newTime) : newDay);

  function toggle(mode) {
    Keyboard.dismiss();
    // A picker reports only changes, so the day that it opens on must already be the value.
    if (!value) change(day, time);
    isUnconfirmed.current = !value;
    setOpenMode(openMode === mode ? null : mode);
  }

  function clear() {
    setOpenMode(null);
    onChange(null);
  }

  function pick(picked) {
    isUnconfirmed.current = false;
    if (openMode === 'date') change(dayOf(picked), time);
    else change(day, timeOf(picked));
  }

  function closeDialog() {
    if (isUnconfirmed.current) clear();
    else setOpenMode(null);
  }

  const dayText = value ? weekdayAndDate(value) : t('forms.chooseDate');
  return (
    <View className="gap-2">
      <Wrap>
        <Button
          variant="outline"
          icon="calendar-outline"
          className="grow"
          label={dayText}
          aria-label={`${label}, ${dayText}`}
          aria-expanded={openMode === 'date'}
          onPress={() => toggle('date')}
        />
        {value && withTime && (
          <Button
            variant="outline"
            icon="time-outline"
            label={time}
            aria-label={`${label}, ${time}`}
            aria-expanded={openMode === 'time'}
            onPress={() => toggle('time')}
          />
        )}
        {value && canClear && (
          <IconButton icon="close" label={t('forms.clear', { label })} onPress={clear} />
        )}
      </Wrap>
      {openMode && (
        <DatePicker
          key={openMode}
          mode={openMode}
          label={label}
          value={new Date(instantAt(day, time))}
          onChange={pick}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}
