import { village } from '../../rules/village';

const METRES_PER_LAT = 111_320;
const METRES_PER_LNG = METRES_PER_LAT * Math.cos((village.centre.lat * Math.PI) / 180);

/** Metres east (x) and south (y) of the village's centre. */
export const toMetres = ({ lat, lng }) => ({
  x: (lng - village.centre.lng) * METRES_PER_LNG,
  y: (village.centre.lat - lat) * METRES_PER_LAT,
});

export const toPlace = ({ x, y }) => ({
  lat: village.centre.lat - y / METRES_PER_LAT,
  lng: village.centre.lng + x / METRES_PER_LNG,
});

const northWest = toMetres({ lat: village.bounds.north, lng: village.bounds.west });
const southEast = toMetres({ lat: village.bounds.south, lng: village.bounds.east });

export const villageBox = {
  ...northWest,
  width: southEast.x - northWest.x,
  height: southEast.y - northWest.y,
};
