import { pin } from '../places.js';

// A `history` lists what followed the sending, as [status, reply].

export const RESIDENT_REPORTS = [
  {
    daysAgo: 34,
    category: 'road',
    scene: 'pothole',
    description:
      'Un nid-de-poule s’est creusé devant l’école. Les vélos font un écart pour l’éviter.',
    addressText: '2 rue des Écoles',
    ...pin(-5, 7),
    history: [
      ['acknowledged', 'Merci, notre agent passe le voir.'],
      ['resolved', 'Le trou a été rebouché ce matin.'],
    ],
  },
  {
    daysAgo: 4,
    category: 'lighting',
    scene: 'darkLamp',
    description: 'Le lampadaire de l’arrêt de car est éteint depuis trois soirs.',
    addressText: '12 rue de la Gare',
    ...pin(13, 8),
    history: [
      ['acknowledged'],
      ['in_progress', 'La pièce est commandée. L’électricien passe dans la semaine.'],
    ],
  },
];

export const RECENT_REPORTS = [
  {
    daysAgo: 24,
    category: 'other',
    description: 'La haie de mon voisin fait de l’ombre à mon potager.',
    addressText: 'Impasse des Lilas',
    history: [
      [
        'rejected',
        'Cela concerne deux terrains privés. Le conciliateur de justice peut vous aider gratuitement.',
      ],
    ],
  },
  {
    daysAgo: 17,
    category: 'object',
    description: 'J’ai perdu mes lunettes, dans un étui rouge, près du marché.',
    ...pin(3, 2),
    isWithdrawn: true,
  },
  {
    daysAgo: 11,
    category: 'other',
    description: 'Une latte du banc de l’aire de jeux est cassée.',
    ...pin(16, -10),
    history: [['in_progress', 'Le banc est à l’atelier.']],
  },
  {
    daysAgo: 6,
    category: 'road',
    scene: 'pothole',
    description: 'Gros trou dans la chaussée, juste après le garage.',
    addressText: '32 route de Caen',
    ...pin(10, 25),
    history: [
      ['acknowledged', 'Merci. Nous prévenons le Département, qui entretient cette route.'],
    ],
    note: 'Agence routière appelée. Relancer dans huit jours si rien n’est fait.',
  },
  {
    daysAgo: 3,
    category: 'object',
    description: 'Trouvé trois clés sur un porte-clés en forme de pomme.',
    addressText: 'Devant la boulangerie',
    history: [['acknowledged', 'Vous pouvez les déposer à l’accueil.']],
  },
  {
    daysAgo: 2,
    category: 'waste',
    scene: 'bins',
    description: 'Les bacs de la salle des fêtes n’ont pas été vidés.',
    addressText: 'Salle des fêtes',
    ...pin(-8, 5),
  },
  {
    daysAgo: 1,
    category: 'road',
    description: 'Nid-de-poule dangereux à la sortie du bourg, en direction de Caen.',
    ...pin(10.3, 25.6),
  },
  {
    daysAgo: 0,
    category: 'animal',
    description:
      'Notre chat Biscotte, roux aux pattes blanches, n’est pas rentré. Il est pucé et craintif.',
    addressText: 'Rue du Lavoir',
    contactPhone: '06 39 98 46 20',
    ...pin(-10, -5),
  },
];

/** What comes back all year round, as [category, description, reply]. */
export const USUAL_PROBLEMS = [
  ['road', 'Un trou se forme au bord de la chaussée.', 'Il est rebouché.'],
  ['lighting', 'Le lampadaire clignote toute la soirée.', 'La lampe a été changée.'],
  ['waste', 'Des sacs de gravats ont été déposés dans le chemin.', 'Le dépôt a été enlevé.'],
  ['road', 'Le panneau du carrefour est couché.', 'Il est de nouveau debout.'],
  ['animal', 'Un épagneul sans collier erre dans le hameau.', 'Il a retrouvé ses maîtres.'],
  ['lighting', 'Toute la rue est dans le noir.', 'Le disjoncteur a été réarmé.'],
  ['other', 'Une grosse branche menace de tomber sur le sentier.', 'L’arbre a été élagué.'],
  ['road', 'La grille est bouchée et l’eau coule sur la route.', 'La grille est dégagée.'],
  ['object', 'Un cartable bleu a été oublié sur un banc.', 'Il a été rendu à la famille.'],
  ['waste', 'Le conteneur à verre est plein.', 'Il a été vidé.'],
  ['road', 'Une bordure de trottoir est descellée.', 'Elle a été rescellée.'],
];

export const SAVED_REPLIES = [
  'Merci pour votre signalement. Notre agent passe voir cette semaine.',
  'Nous avons prévenu le Département, qui entretient cette route.',
  'C’est réparé. Merci de nous avoir prévenus.',
];
