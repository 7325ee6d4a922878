import { addDays } from '../../../../rules/days.js';
import { nextWeekday } from '../calendar.js';

export function collectionsAfter(today) {
  const next = (weekday, weeksLater) => nextWeekday(today, weekday, weeksLater);
  return [
    { label: 'Bac jaune', repeat: 'weekly', interval: 2, firstDay: addDays(today, 1) },
    {
      label: 'Ordures ménagères',
      area: 'Le bourg',
      repeat: 'weekly',
      firstDay: next('tuesday'),
      changes: [{ date: next('tuesday', 1), movedTo: addDays(next('tuesday', 1), 1) }],
    },
    {
      label: 'Ordures ménagères',
      area: 'Les hameaux',
      repeat: 'weekly',
      firstDay: next('thursday'),
    },
    { label: 'Déchets verts', repeat: 'monthly', firstDay: next('monday', 1) },
  ];
}
