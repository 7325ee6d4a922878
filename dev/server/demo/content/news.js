/** Newest first. `scene` names a picture of pictures/scenes.js. */
export const NEWS = [
  {
    daysAgo: 1,
    scene: 'church',
    title: 'Le clocher de Saint-Martin a retrouvé sa voix',
    body: 'Après huit mois de travaux, les échafaudages sont démontés et les trois cloches sonnent de nouveau. La charpente a été consolidée et la flèche recouverte d’ardoises neuves.\n\nMerci aux 214 donateurs, qui ont financé un quart du chantier. Des visites par groupes de huit sont proposées : inscrivez-vous en mairie au 02 61 91 40 00.',
  },
  {
    daysAgo: 2,
    scene: 'market',
    title: 'Deux nouveaux producteurs au marché du samedi',
    body: 'Une fromagère et un maraîcher bio rejoignent le marché, place de l’Église, de 8 h à 12 h 30. Il compte désormais onze étals.\n\nVous avez du mal à vous déplacer ? La navette des aînés passe vous prendre : réservez la veille au 06 39 98 12 40.',
  },
  {
    daysAgo: 4,
    scene: 'roadworks',
    title: 'Rue du Moulin : trois semaines de travaux',
    body: 'La conduite d’eau potable, posée en 1962, est remplacée entre le lavoir et le vieux pont. La rue est fermée en semaine de 8 h à 17 h, avec une déviation par la route de Caen.\n\nLes riverains et les secours gardent leur accès. Chaque coupure d’eau sera annoncée par une alerte.',
  },
  {
    daysAgo: 6,
    scene: 'townHall',
    hasMinutes: true,
    title: 'Conseil municipal : ce qui a été décidé',
    body: 'Le conseil a voté l’isolation de l’école des Tilleuls, le maintien des tarifs de la cantine et 9 400 € de subventions aux associations.\n\nLe compte rendu est joint. Il est aussi affiché à la porte de la mairie.',
  },
  {
    daysAgo: 9,
    scene: 'school',
    title: 'Une cour plus verte pour l’école des Tilleuls',
    body: 'Les élèves de CM1 et CM2 ont dessiné leur future cour : moins de bitume, six arbres, un potager et un coin lecture. Leur maquette est exposée à la médiathèque.\n\nLe chantier aura lieu pendant les prochaines vacances.',
  },
  {
    daysAgo: 12,
    scene: 'river',
    title: 'Les berges de l’Orne rouvrent aux promeneurs',
    body: 'Le sentier entre le vieux pont et le moulin est de nouveau praticable, y compris en poussette et en fauteuil roulant. Merci d’y tenir les chiens en laisse.',
  },
  {
    daysAgo: 15,
    title: 'Attention aux faux agents des eaux',
    body: 'Des démarcheurs se disent envoyés par la mairie pour contrôler les compteurs. Nous n’avons mandaté personne.\n\nNe les laissez pas entrer. Au moindre doute, appelez la mairie au 02 61 91 40 00 ou la gendarmerie au 17.',
  },
  {
    daysAgo: 18,
    scene: 'books',
    title: 'Une boîte à livres près du lavoir',
    body: 'Prenez un livre, déposez-en un autre : c’est gratuit et ouvert à toute heure. La boîte a été fabriquée par l’Atelier partagé avec le bois de l’ancien préau.',
  },
  {
    daysAgo: 22,
    scene: 'bins',
    title: 'Tous les emballages vont dans le bac jaune',
    body: 'Pots de yaourt, barquettes et films plastiques se trient aussi. Inutile de les laver : videz-les et déposez-les en vrac.\n\nUn doute sur un objet ? Consultez https://dechets.example.org.',
  },
  {
    daysAgo: 26,
    scene: 'night',
    title: 'Éclairage public : la facture baisse de 40 %',
    body: 'Les 186 lampadaires sont passés aux LED et s’éteignent de 23 h à 5 h 30. La commune économise 11 000 € par an.\n\nUne lampe reste éteinte en soirée ? Signalez-la depuis l’application.',
  },
  {
    daysAgo: 31,
    scene: 'greenway',
    title: 'La voie verte arrive jusqu’au bourg',
    body: 'Deux kilomètres de piste relient maintenant l’ancienne gare à la place de l’Église, à l’écart des voitures. Des arceaux et une pompe vous attendent devant la médiathèque.',
  },
  {
    daysAgo: 36,
    scene: 'orchard',
    title: 'Parrainez un pommier du verger communal',
    body: 'Quarante pommiers de variétés normandes cherchent une marraine ou un parrain. Vous apprendrez à les tailler et partagerez la récolte.\n\nRenseignements au 06 39 98 21 07.',
  },
  {
    daysAgo: 42,
    title: 'Une aide gratuite pour vos démarches en ligne',
    body: 'Retraite, impôts, carte grise : une conseillère numérique vous reçoit en mairie le jeudi matin. Prenez rendez-vous au 02 61 91 40 00.',
  },
  {
    daysAgo: 49,
    scene: 'townHall',
    title: 'La mairie ouvre aussi le samedi matin',
    body: 'Vous l’aviez demandé : le secrétariat vous accueille désormais le samedi de 9 h à 12 h. Un élu y tient une permanence sans rendez-vous.',
  },
  {
    daysAgo: 56,
    scene: 'market',
    title: 'À la cantine, un produit sur deux est local',
    body: 'Le pain, les laitages et la plupart des légumes viennent de moins de trente kilomètres. Les menus et leurs allergènes sont publiés chaque semaine dans l’application.',
  },
  {
    daysAgo: 63,
    title: 'Une sage-femme rejoint la maison de santé',
    body: 'Elle consulte le mardi et le vendredi, 5 rue des Écoles, et se déplace à domicile. Rendez-vous au 02 61 91 44 15.',
  },
  {
    daysAgo: 71,
    scene: 'river',
    title: '180 kilos de déchets sortis de la rivière',
    body: 'Cinquante bénévoles, à pied et en canoë, ont nettoyé trois kilomètres de berges. Un grand merci à tous, et à la boulangerie pour le goûter.',
  },
  {
    daysAgo: 80,
    scene: 'roadworks',
    title: 'Le centre-bourg passe à 30 km/h',
    body: 'La limite s’applique entre les deux écoles et la place de l’Église. Deux passages piétons surélevés complètent l’aménagement.',
  },
  {
    daysAgo: 90,
    scene: 'books',
    title: 'La médiathèque devient gratuite pour tous',
    body: 'Un justificatif de domicile suffit pour emprunter dix documents pendant un mois. Les bénévoles livrent aussi les personnes qui ne peuvent pas se déplacer.',
  },
  {
    daysAgo: 101,
    scene: 'orchard',
    title: 'Des composteurs à prix réduit',
    body: 'La commune propose un composteur en bois de 400 litres pour 15 €, avec son seau et un guide. Réservez le vôtre au secrétariat.',
  },
  {
    daysAgo: 113,
    scene: 'school',
    title: 'Le pédibus cherche des accompagnateurs',
    body: 'Vingt minutes de marche, un matin par semaine, suffisent pour conduire un groupe d’enfants à l’école. Parents et grands-parents, appelez le 06 39 98 21 03.',
  },
  {
    daysAgo: 126,
    scene: 'church',
    title: 'Vos photos anciennes racontent le village',
    body: 'Les Amis du patrimoine préparent une exposition. Apportez vos photos de classe, de fêtes et de moissons : elles sont numérisées et rendues le jour même.',
  },
];

export const DRAFT_NEWS = {
  title: 'Budget participatif : proposez vos projets',
  body: 'Une enveloppe de 10 000 € est réservée aux projets des habitants. Le calendrier sera fixé au prochain conseil.',
};

export const SCHEDULED_NEWS = {
  title: 'Fête du village : le programme',
  body: 'Trois jours de musique, de jeux et de repas partagés vous attendent au stade des Pommiers. Réservez votre table au 06 39 98 21 01.',
};

export const COUNCIL_MINUTES = [
  'Présents : 13 conseillers sur 15.',
  "1. Isolation de l'école des Tilleuls : adoptée à l'unanimité.",
  '2. Maintien des tarifs de la cantine : adopté par 12 voix contre 1.',
  "3. Subventions aux associations, 9 400 euros : adoptées à l'unanimité.",
  'La séance est levée à 22 h 10.',
];
