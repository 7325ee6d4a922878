export const RESIDENT_IDEA = {
  daysAgo: 20,
  theme: 'mobility',
  title: 'Un abri à vélos devant l’école',
  text: 'Plus d’enfants viendraient à vélo s’ils pouvaient le laisser au sec pendant la classe.',
  answer: {
    status: 'accepted',
    staffReply: 'Bonne idée ! Dix places couvertes seront posées avec la nouvelle cour.',
  },
};

export const NEIGHBOUR_IDEAS = [
  {
    daysAgo: 75,
    theme: 'facilities',
    title: 'Une baignade au vieux pont',
    text: 'Une petite plage surveillée éviterait de prendre la voiture pour aller nager.',
    answer: {
      status: 'declined',
      staffReply: 'Le courant y est trop fort pour se baigner sans danger.',
    },
  },
  {
    daysAgo: 28,
    theme: 'environment',
    title: 'Un jardin partagé',
    text: 'Le terrain derrière le presbytère ferait un beau potager pour ceux qui n’en ont pas.',
    answer: {
      status: 'under_review',
      staffReply: 'La commission en parle à sa prochaine réunion.',
    },
  },
  {
    daysAgo: 5,
    theme: 'youth',
    title: 'Un local pour les ados',
    text: 'L’ancienne poste pourrait leur être ouverte le mercredi et le samedi après-midi.',
  },
  {
    daysAgo: 1,
    theme: 'culture',
    title: 'Du cinéma une fois par mois',
    text: 'Un cinéma itinérant pourrait s’arrêter à la salle des fêtes.',
  },
];
