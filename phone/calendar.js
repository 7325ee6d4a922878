import { addHours, addMinutes } from 'date-fns';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/**
 * Some calendars read an all-day event's dates in UTC and others in the phone's zone. Halfway
 * between the two noons it is the same day in both, anywhere on earth.
 */
function middleOf(day) {
  const noonInUtc = new Date(`${day}T12:00:00Z`);
  return addMinutes(noonInUtc, noonInUtc.getTimezoneOffset() / 2);
}

function datesOf({ allDay, firstDay, lastDay, startsAt, endsAt }) {
  if (allDay) return { startDate: middleOf(firstDay), endDate: middleOf(lastDay ?? firstDay) };
  const startDate = new Date(startsAt);
  return { startDate, endDate: endsAt ? new Date(endsAt) : addHours(startDate, 1) };
}

async function mayShowForm() {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

export const calendar = {
  async add(event) {
    if (!(await mayShowForm())) return 'denied';
    const { action } = await createEventInCalendarAsync({
      title: event.title,
      // iOS refuses null for these two.
      location: event.placeName ?? '',
      notes: event.description ?? '',
      allDay: event.allDay,
      ...datesOf(event),
    });
    if (Platform.OS === 'android') return 'handedOver';
    return action === 'saved' ? 'saved' : 'cancelled';
  },
};
