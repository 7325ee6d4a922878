import { useState } from 'react';
import { schoolDays, schoolWeekOf } from '../utils/canteenWeek';
import { useToday } from './useNow';
import { usePreference } from './usePreference';
import { useRead } from './useRead';

/** One school's menus, a week at a time. `pathOf(monday)` says where to read a week. */
export function useMenuWeek(pathOf) {
  const today = useToday();
  const [chosenMonday, setMonday] = useState(null);
  const [chosenSchool, setSchool] = usePreference('school', null);
  const monday = chosenMonday ?? schoolWeekOf(today);
  const read = useRead(pathOf(monday));

  // The chosen school stays when it has no menus: another's allergens must not pass for its own.
  const listed = read.data?.schools ?? [];
  const schools =
    !chosenSchool || listed.includes(chosenSchool) ? listed : [...listed, chosenSchool];
  const school = chosenSchool ?? schools[0];
  const days = schoolDays(monday).map((day) => ({
    day,
    isToday: day === today,
    menu: read.data?.items.find((menu) => menu.date === day && menu.school === school),
  }));
  return { read, monday, setMonday, schools, school, setSchool, days };
}
