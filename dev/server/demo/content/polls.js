/** Days are counted from today. Each of the `votes` is one neighbour's, as option positions. */
export const POLLS = [
  {
    question: 'Faut-il ouvrir la mairie le samedi matin ?',
    labels: ['Oui', 'Non', 'Sans avis'],
    opensOnDay: -80,
    closesOnDay: -60,
    votes: [[0], [0], [1], [0], [0], [2], [0], [0], [1], [0]],
  },
  {
    question: 'Quelles activités aimeriez-vous à la salle des fêtes ?',
    labels: ['Gymnastique douce', 'Théâtre', 'Cuisine', 'Jeux de société', 'Aide informatique'],
    multiple: true,
    opensOnDay: -3,
    closesOnDay: 21,
    votes: [[0, 4], [1, 2], [2, 3], [0, 3, 4], [2], [3], [0, 2]],
  },
  {
    question: 'Que faire du terrain de l’ancienne gare ?',
    labels: ['Une aire de jeux', 'Un terrain multisport', 'Un parc avec des tables de pique-nique'],
    opensOnDay: -6,
    closesOnDay: 12,
    votes: [[2], [1], [0], [2], [0], [1], [2], [2], [0]],
  },
];
