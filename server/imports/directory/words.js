import { vocabulary } from '../words.js';

export const DIRECTORY_COLUMNS = {
  name: `name, nom, nom de l'association, nom du commerce, nom de l'entreprise, enseigne,
    raison sociale, dénomination, titre, title, établissement, association, organisation`,
  type: 'type, kind',
  category: 'category, catégorie, activité, activity, profession, spécialité, thème',
  description: 'description, descriptif, objet, présentation',
  streetNumber: 'street number, house number, numéro de rue, numéro de voie, num voie',
  streetType: 'street type, type de voie, typ voie',
  address: 'address, adresse, adresse postale, street, rue, voie, libellé de voie',
  postcode: 'postcode, postal code, zip, zip code, code postal, cp',
  town: 'town, city, commune, ville',
  phone:
    'phone, phone number, téléphone, tél, numéro de téléphone, n° de téléphone, portable, mobile',
  website: 'website, site web, site internet, web, site, url',
  hours: "hours, opening hours, horaires, horaires d'ouverture",
  lat: 'lat, latitude',
  lng: 'lng, lon, long, longitude',
};

export const typeNamed = vocabulary({
  association: 'association, asso, club',
  shop: 'shop, store, commerce, commerçant, magasin',
  business: 'business, businesses, company, entreprise, société, artisan',
  health: 'health, santé, professionnel de santé',
});
