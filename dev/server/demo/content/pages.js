export const PROCEDURES = [
  {
    theme: 'Papiers et citoyenneté',
    title: 'Carte d’identité ou passeport',
    body: 'La demande se dépose dans toute mairie équipée, quel que soit votre domicile. Le secrétariat vous aide à la préparer au 02 61 91 40 00.',
    steps: [
      'Faites la pré-demande en ligne et notez son numéro.',
      'Prenez rendez-vous dans une mairie équipée.',
      'Présentez-vous avec vos documents pour la prise d’empreintes.',
      'Retirez votre titre dans les trois mois après le SMS.',
    ],
    documents: [
      'Photo d’identité de moins de six mois',
      'Justificatif de domicile',
      'Ancien titre, ou déclaration de perte',
      'Numéro de pré-demande',
    ],
    formUrl: 'https://ants.gouv.fr',
  },
  {
    theme: 'Papiers et citoyenneté',
    title: 'S’inscrire sur les listes électorales',
    body: 'Vous venez d’emménager ? Inscrivez-vous au plus tard le sixième vendredi avant le scrutin.',
    steps: [
      'Faites la demande en ligne ou au secrétariat.',
      'Recevez la réponse de la mairie.',
      'Votre carte arrive par courrier avant l’élection.',
    ],
    documents: ['Pièce d’identité', 'Justificatif de domicile de moins de trois mois'],
    formUrl: 'https://www.elections.interieur.gouv.fr',
  },
  {
    theme: 'Papiers et citoyenneté',
    title: 'Recensement à 16 ans',
    body: 'Il se fait dans les trois mois qui suivent le seizième anniversaire.',
    steps: [
      'Venez en mairie, seul ou avec un parent.',
      'Conservez l’attestation : elle est demandée pour les examens.',
    ],
    documents: ['Carte d’identité', 'Livret de famille', 'Justificatif de domicile'],
  },
  {
    theme: 'Famille',
    title: 'Inscrire un enfant à l’école',
    body: 'L’école des Tilleuls et l’école Jean-Moulin accueillent les enfants dès l’année de leurs trois ans.',
    steps: [
      'Déposez le dossier en mairie ou en ligne.',
      'Recevez le certificat qui indique l’école.',
      'Prenez rendez-vous avec sa direction.',
    ],
    documents: [
      'Livret de famille',
      'Justificatif de domicile',
      'Pages des vaccins du carnet de santé',
    ],
    formUrl: 'https://example.org/inscription-scolaire',
  },
  {
    theme: 'Famille',
    title: 'Se marier à la mairie',
    body: 'L’un de vous, ou l’un de vos parents, doit habiter la commune.',
    steps: [
      'Retirez le dossier et réservez une date.',
      'Déposez-le ensemble, deux mois avant.',
      'Les bans sont affichés pendant dix jours.',
    ],
    documents: [
      'Pièces d’identité',
      'Actes de naissance récents',
      'Justificatifs de domicile',
      'Identité des témoins',
    ],
  },
  {
    theme: 'Logement et travaux',
    title: 'Déclarer des travaux',
    body: 'Abri de jardin, clôture, fenêtre de toit : la plupart des petits travaux visibles de l’extérieur demandent une déclaration préalable.',
    steps: [
      'Consultez les règles de votre parcelle sur https://www.geoportail-urbanisme.gouv.fr.',
      'Déposez la déclaration en mairie.',
      'Attendez la réponse, en général un mois.',
      'Affichez l’autorisation sur votre terrain.',
    ],
    documents: ['Formulaire rempli', 'Plan de situation', 'Plan de masse', 'Photos du terrain'],
  },
  {
    theme: 'Vie locale',
    title: 'Louer la salle des fêtes',
    body: 'Elle reçoit 140 personnes assises et dispose d’une cuisine. Le week-end coûte 220 € aux habitants.',
    steps: [
      'Vérifiez la date au 02 61 91 40 00.',
      'Signez le contrat en mairie.',
      'Retirez les clés le vendredi, à l’état des lieux.',
    ],
    documents: ['Attestation d’assurance', 'Caution de 500 €'],
    formUrl: 'https://example.org/salle-des-fetes',
  },
];

export const PRACTICAL_PAGES = [
  {
    theme: 'Déchets',
    title: 'Déchèterie',
    body: 'Route de Caen. Ouverte le lundi, le mercredi et le samedi, de 9 h à 12 h et de 14 h à 17 h.\n\nLa carte d’accès est gratuite : demandez-la sur https://dechets.example.org ou au 02 61 91 40 30.',
  },
  {
    theme: 'Déchets',
    title: 'Encombrants',
    body: 'Vous ne pouvez pas aller à la déchèterie ? Les agents enlèvent jusqu’à trois objets devant chez vous, sur inscription au 02 61 91 40 00.',
  },
  {
    theme: 'Enfance',
    title: 'Garderie et cantine',
    body: 'La garderie ouvre de 7 h 15 à 8 h 35 et de 16 h 30 à 18 h 45. Le repas coûte de 1 € à 4,10 € selon vos revenus.\n\nRéservez sur https://familles.example.org. En cas d’absence, prévenez avant 9 h au 02 61 91 40 12.',
  },
  {
    theme: 'Transports',
    title: 'Cars et navette des aînés',
    body: 'Le car pour Caen part de la place de l’Église à 6 h 55, 7 h 40 et 13 h 10. Tous les horaires : https://cars.example.org.\n\nLa navette conduit gratuitement les plus de 70 ans au marché et chez le médecin. Réservez la veille au 06 39 98 12 40.',
  },
  {
    theme: 'Voisinage',
    title: 'Bruit, tonte et bricolage',
    body: 'Les outils bruyants sont permis :\n\nEn semaine, de 8 h 30 à 12 h et de 14 h 30 à 19 h 30.\nLe samedi, de 9 h à 12 h et de 15 h à 19 h.\nLe dimanche et les jours fériés, de 10 h à 12 h.',
  },
  {
    theme: 'Loisirs',
    title: 'Médiathèque',
    body: 'Ouverte du mardi au vendredi de 15 h à 18 h, et le samedi de 10 h à 12 h 30. Le prêt est gratuit.\n\nCatalogue : https://mediatheque.example.org\nTéléphone : 02 61 91 40 20',
  },
];
