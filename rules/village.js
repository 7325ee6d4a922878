import village from '../village.json' with { type: 'json' };

export { village };

export function isInsideVillage({ lat, lng }) {
  const { south, west, north, east } = village.bounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
