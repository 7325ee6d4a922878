export const TOWN_HALL = {
  phone: '02 61 91 40 00',
  email: 'mairie@example.org',
  address: '1 place de la Mairie, Val-sur-Orne',
  hours: 'Lundi, mardi, jeudi : 9 h – 12 h, 14 h – 17 h\nVendredi, samedi : 9 h – 12 h',
};

export const EMERGENCY_NUMBERS = [
  { label: 'Élu d’astreinte', number: '06 39 98 10 10' },
  { label: 'Maison médicale de garde', number: '02 61 91 44 99' },
  { label: 'Fuite ou coupure d’eau', number: '02 61 91 45 45' },
  { label: 'Vétérinaire de garde', number: '02 61 91 44 80' },
];
