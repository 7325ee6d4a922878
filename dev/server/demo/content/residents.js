export const RESIDENT = {
  login: 'resident',
  displayName: 'Camille Lefèvre',
  topics: ['roads', 'school'],
};

export const NEIGHBOURS = [
  {
    login: 'odette',
    displayName: 'Odette Marie',
    phone: '02 61 91 46 01',
    topics: ['weather', 'utilities'],
  },
  {
    login: 'karim',
    displayName: 'Karim Hamel',
    phone: '06 39 98 46 02',
    topics: ['roads', 'school', 'events'],
  },
  { login: 'lucie', displayName: 'Lucie Tessier', topics: ['school', 'events'] },
  {
    login: 'bernard',
    displayName: 'Bernard Leroux',
    phone: '02 61 91 46 04',
    topics: ['roads', 'weather', 'utilities'],
  },
  { login: 'ines', displayName: 'Inès Lemonnier', topics: ['school', 'weather'] },
  { login: 'thomas', displayName: 'Thomas Vautier', phone: '06 39 98 46 06', topics: ['roads'] },
  { login: 'helene', displayName: 'Hélène Quesnel', topics: ['events', 'utilities'] },
  { login: 'marcel', displayName: 'Marcel Gosselin', topics: [] },
  {
    login: 'awa',
    displayName: 'Awa Lecomte',
    phone: '06 39 98 46 09',
    topics: ['roads', 'weather', 'school'],
  },
  { login: 'julien', displayName: 'Julien Hébert', topics: ['weather'] },
];

export const MISSED_SEARCHES = [
  'piscine',
  'piscine',
  'piscine',
  'crèche',
  'crèche',
  'fibre',
  'cimetière',
];
