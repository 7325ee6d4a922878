import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePush } from '../../context/PushContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { REMINDER_TIME } from '../../utils/collectionDays';
import { PermissionNotice } from '../ui/PermissionNotice';
import { SwitchRow } from '../ui/SwitchRow';

export function ReminderSwitch({ value, onChange }) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { permission } = usePush();
  const [wasRefused, setRefused] = useState(false);
  // The permission can change in the phone's settings, either way, after the switch was moved.
  const isDenied = value ? permission === 'denied' : wasRefused && permission !== 'granted';

  const [change] = useAction(async (isWanted) => {
    const isAllowed = !isWanted || (await reminders.requestPermission());
    setRefused(!isAllowed);
    await onChange(isWanted && isAllowed);
  });

  return (
    <>
      <SwitchRow
        icon="alarm-outline"
        tone="success"
        title={t('collections.remindMe')}
        detail={t('collections.remindAt', { time: REMINDER_TIME })}
        value={value}
        onChange={change}
      />
      {isDenied && <PermissionNotice message={t('collections.remindersDenied')} />}
    </>
  );
}
