import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { showSuccess } from '../../utils/toast';
import { ActionButton } from '../ui/Button';
import { PermissionNotice } from '../ui/PermissionNotice';

export function AddToCalendar({ event }) {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const [isDenied, setDenied] = useState(false);

  async function add() {
    const outcome = await calendar.add(event);
    setDenied(outcome === 'denied');
    if (outcome === 'saved') showSuccess(t('events.added'));
  }

  return (
    <>
      <ActionButton icon="calendar-outline" label={t('events.addToCalendar')} action={add} />
      {isDenied && <PermissionNotice message={t('events.calendarDenied')} />}
    </>
  );
}
