import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { remindersFor } from '../utils/collectionDays';
import { showError } from '../utils/toast';
import { useCollections } from './useCollections';

/** Keeps the phone's reminders in step with the calendar, so that a moved day moves its reminder. */
export function useCollectionReminders() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { days, area, isReminded } = useCollections();

  useEffect(() => {
    if (isReminded && !days) return;
    reminders
      .replaceAll(isReminded ? remindersFor(days, area, new Date()) : [], t('collections.title'))
      .catch(() => isReminded && showError(t('collections.remindersFailed')));
  }, [reminders, days, area, isReminded, t]);
}
