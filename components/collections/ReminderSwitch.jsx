import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { REMINDER_TIME } from '../../utils/collectionDays';
import { PermissionNotice } from '../ui/PermissionNotice';
import { SwitchRow } from '../ui/SwitchRow';

export function ReminderSwitch({ value, onChange }) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const [isDenied, setDenied] = useState(false);

  const [change] = useAction(async (isWanted) => {
    const isAllowed = !isWanted || (await reminders.requestPermission());
    setDenied(!isAllowed);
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
