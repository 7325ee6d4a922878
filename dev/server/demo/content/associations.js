import { pin } from '../places.js';

export const ASSOCIATIONS = [
  {
    name: 'Comité des fêtes',
    category: 'Animation',
    description:
      'Organise la fête du village et la foire aux greniers. Tous les coups de main sont bienvenus.',
    address: 'Salle des fêtes',
    phone: '06 39 98 21 01',
    website: 'https://fetes.example.org',
    ...pin(-8, 5),
  },
  {
    name: 'Étoile sportive du Val',
    category: 'Football',
    description: 'Huit équipes, de 5 ans aux vétérans.',
    address: 'Stade des Pommiers',
    phone: '06 39 98 21 02',
    hours: 'Mercredi : 14 h – 18 h\nVendredi : 19 h – 21 h',
    ...pin(18, -12),
  },
  {
    name: 'Les Amis de l’École',
    category: 'Parents d’élèves',
    description: 'Finance les sorties scolaires et anime le pédibus.',
    phone: '06 39 98 21 03',
  },
  {
    name: 'Chorale À Cœur d’Orne',
    category: 'Musique',
    description: 'Nul besoin de lire la musique pour nous rejoindre.',
    address: 'Église Saint-Martin',
    phone: '06 39 98 21 04',
    hours: 'Mardi : 20 h – 22 h',
    ...pin(4, 3),
  },
  {
    name: 'Les Godillots du Val',
    category: 'Randonnée',
    description: 'Une marche douce le jeudi, une plus longue le dimanche.',
    phone: '06 39 98 21 05',
    website: 'https://godillots.example.org',
  },
  {
    name: 'Club de l’amitié',
    category: 'Aînés',
    description: 'Cartes, dominos, goûters et deux voyages par an.',
    address: 'Salle des fêtes',
    phone: '02 61 91 41 06',
    hours: 'Jeudi : 14 h – 18 h',
    ...pin(-8, 5),
  },
];
