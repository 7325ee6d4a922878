import { village } from '../../../rules/village.js';

const rounded = (degrees) => Number(degrees.toFixed(6));

/** A pin in percent of the way from the centre to the bounds. Negative goes west or south. */
export function pin(east, north) {
  const { centre, bounds } = village;
  const width = east < 0 ? centre.lng - bounds.west : bounds.east - centre.lng;
  const height = north < 0 ? centre.lat - bounds.south : bounds.north - centre.lat;
  return {
    lat: rounded(centre.lat + (height * north) / 100),
    lng: rounded(centre.lng + (width * east) / 100),
  };
}

export const PLACES = {
  townHall: { placeName: 'Mairie, salle du conseil', ...pin(0, 0) },
  square: { placeName: 'Place de l’Église', ...pin(3, 2) },
  church: { placeName: 'Église Saint-Martin', ...pin(4, 3) },
  hall: { placeName: 'Salle des fêtes', ...pin(-8, 5) },
  library: { placeName: 'Médiathèque', ...pin(-3, -3) },
  stadium: { placeName: 'Stade des Pommiers', ...pin(18, -12) },
  bridge: { placeName: 'Vieux pont', ...pin(-16, -9) },
};
