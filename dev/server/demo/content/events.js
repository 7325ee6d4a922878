import { addDays } from '../../../../rules/days.js';
import { atTime, nextWeekday } from '../calendar.js';
import { PLACES } from '../places.js';

const timed = (day, start, end) => ({
  startsAt: atTime(day, start),
  endsAt: end && atTime(day, end),
});

const allDay = (firstDay, length = 1) => ({
  allDay: true,
  firstDay,
  lastDay: addDays(firstDay, length - 1),
});

export function eventsAfter(today) {
  const next = (weekday, weeksLater) => nextWeekday(today, weekday, weeksLater);
  return [
    {
      title: 'Marché du samedi',
      category: 'Marché',
      description: 'Onze producteurs des environs. Le café est offert par le comité des fêtes.',
      ...timed(next('saturday'), '08:00', '12:30'),
      ...PLACES.square,
    },
    {
      title: 'Randonnée des bords de l’Orne',
      category: 'Sport',
      description:
        'Deux boucles, de 6 et 12 km. Prévoyez de bonnes chaussures. Renseignements au 06 39 98 21 05.',
      ...timed(next('sunday'), '09:30'),
      ...PLACES.bridge,
    },
    {
      title: 'L’heure du conte',
      category: 'Enfants',
      description:
        'Des histoires et un goûter pour les 3 à 7 ans, accompagnés d’un adulte. Entrée libre.',
      ...timed(next('wednesday'), '15:30', '16:30'),
      ...PLACES.library,
    },
    {
      title: 'Conseil municipal',
      category: 'Vie municipale',
      description:
        'Séance publique. À l’ordre du jour : la voirie, le budget participatif et la cour de l’école.',
      ...timed(next('tuesday', 1), '20:00'),
      ...PLACES.townHall,
    },
    {
      title: 'Loto des écoles',
      category: 'Fêtes',
      description: 'Ouverture des portes à 18 h 30. Les bénéfices financent la classe de mer.',
      ...timed(next('saturday', 1), '19:30', '23:00'),
      ...PLACES.hall,
    },
    {
      title: 'Foire aux greniers',
      category: 'Marché',
      description:
        'Quatre-vingts exposants, à l’abri en cas de pluie. Emplacements au 06 39 98 21 01.',
      ...allDay(next('sunday', 1)),
      ...PLACES.square,
    },
    {
      title: 'Collecte de sang',
      category: 'Solidarité',
      description:
        'Venez avec une pièce d’identité, et pas à jeun. Comptez une heure, collation comprise.',
      ...timed(next('thursday', 2), '15:00', '19:00'),
      ...PLACES.hall,
    },
    {
      title: 'Fête du village',
      category: 'Fêtes',
      description:
        'Sous chapiteau.\n\nVendredi : retraite aux flambeaux.\nSamedi : jeux normands, repas et bal.\nDimanche : concours de teurgoule.',
      ...allDay(next('friday', 3), 3),
      ...PLACES.stadium,
    },
    {
      title: 'Concert de la chorale',
      category: 'Culture',
      description: 'Quarante choristes fêtent le retour des cloches. Participation libre.',
      ...timed(next('friday', 4), '20:30', '22:00'),
      ...PLACES.church,
    },
    {
      title: 'Exposition : le village d’autrefois',
      category: 'Culture',
      description:
        'Cent photos prêtées par les habitants, aux heures d’ouverture de la médiathèque.',
      ...allDay(next('tuesday', 5), 5),
      ...PLACES.library,
    },
    {
      title: 'Café réparation',
      category: 'Solidarité',
      description:
        'Grille-pain, vélo ou ourlet : des bénévoles vous aident à réparer plutôt qu’à jeter.',
      ...timed(next('saturday', 6), '14:00', '17:30'),
      ...PLACES.hall,
    },
    {
      title: 'Repas des aînés',
      category: 'Vie municipale',
      description:
        'Offert aux habitants de 70 ans et plus. Inscription et transport au 02 61 91 40 00.',
      ...timed(next('sunday', 7), '12:00', '17:00'),
      ...PLACES.hall,
    },
  ];
}
