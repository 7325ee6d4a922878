import { pin } from '../places.js';

const HEALTH_CENTRE = { address: 'Maison de santé, 5 rue des Écoles', ...pin(-4, 8) };

export const HEALTH_CONTACTS = [
  {
    name: 'Cabinet médical des Tilleuls',
    category: 'Médecin généraliste',
    description: 'Trois médecins. Des créneaux sont gardés chaque matin pour les urgences.',
    phone: '02 61 91 44 10',
    website: 'https://sante.example.org',
    hours: 'Lundi au vendredi : 8 h – 19 h\nSamedi : 8 h – 12 h',
    ...HEALTH_CENTRE,
  },
  {
    name: 'Pharmacie de l’Orne',
    category: 'Pharmacie',
    address: '6 place de l’Église',
    phone: '02 61 91 44 11',
    hours: 'Lundi au samedi : 9 h – 12 h 30, 14 h – 19 h',
    ...pin(4, 1),
  },
  {
    name: 'Cabinet infirmier du Val',
    category: 'Soins infirmiers',
    description: 'Soins à domicile tous les jours. Prises de sang au cabinet de 7 h 30 à 8 h 30.',
    phone: '06 39 98 24 12',
    ...HEALTH_CENTRE,
  },
  {
    name: 'Cabinet dentaire du Pont',
    category: 'Dentiste',
    address: '14 rue du Moulin',
    phone: '02 61 91 44 13',
    hours: 'Lundi au jeudi, sur rendez-vous',
    ...pin(-13, -7),
  },
  {
    name: 'Kiné du Bocage',
    category: 'Kinésithérapeute',
    phone: '02 61 91 44 14',
    hours: 'Lundi au vendredi : 8 h – 19 h',
    ...HEALTH_CENTRE,
  },
  {
    name: 'Cabinet Naître au Val',
    category: 'Sage-femme',
    phone: '02 61 91 44 15',
    hours: 'Mardi et vendredi : 9 h – 18 h',
    ...HEALTH_CENTRE,
  },
];
