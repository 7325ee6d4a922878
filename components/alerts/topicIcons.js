export const TOPIC_ICONS = {
  roads: 'car-outline',
  weather: 'thunderstorm-outline',
  school: 'school-outline',
  utilities: 'water-outline',
  events: 'balloon-outline',
  general: 'megaphone-outline',
};
