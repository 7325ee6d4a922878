import { plain, vocabulary } from '../words.js';

/** The names that start with "menu" are those of France's national schema for canteen menus. */
export const MENU_COLUMNS = {
  date: 'date, menuDate, date du menu, date du repas, jour, day',
  school: `school, school name, école, nom de l'école, menuRestaurantNom, menuEtablissementNom,
    établissement, cantine, restaurant, site, secteur`,
  starter: "starter, entrée, hors-d'œuvre",
  main: 'main, main course, main dish, plat principal, plat, plat du jour, plat chaud',
  side: 'side, side dish, garniture, accompagnement, légumes, vegetables',
  cheese: 'cheese, dairy, fromage, laitage, produit laitier, produits laitiers',
  dessert: 'dessert, pudding',
  dish: 'dish, dish name, menuPlatNom, nom du plat, libellé, menu',
  course: 'course, dish type, menuPlatType, type de plat, composante, type, catégorie',
  meal: 'meal, meal type, menuRepasType, repas, type de repas',
  allergens: 'allergens, allergènes, menuPlatAllergene',
};

export const namesAllergens = (header) => plain(header).includes('allerg');

export const courseNamed = vocabulary({
  starter: `${MENU_COLUMNS.starter}, potage, soupe, soup`,
  main: `${MENU_COLUMNS.main}, plat protidique`,
  side: MENU_COLUMNS.side,
  cheese: `${MENU_COLUMNS.cheese}, autre, other`,
  dessert: `${MENU_COLUMNS.dessert}, fruit`,
  unlisted: 'bread, pain, drink, boisson, condiment, sauce',
});

export const mealNamed = vocabulary({
  lunch: 'lunch, déjeuner, midi, repas du midi, repas de midi',
  other: 'breakfast, snack, dinner, supper, petit-déjeuner, collation, goûter, dîner, soir',
});

// Whole cells only: "Poulet de la ferme" and "Pont-l'Évêque" are dishes.
const CLOSED = [
  /^(jour )?ferie\b/,
  /^((centre|ecole|cantine|restaurant) )?fermee?$/,
  /^(vacances|fermeture|greve|pas de (cantine|classe|repas)|pas d ecole)\b/,
  /^pont($| d[eu] )/,
  /^((school|canteen) )?closed$/,
  /^(((bank|public|school) )?holidays?|half term|no (school|lunch))$/,
];

export function meansClosed(cell) {
  const text = plain(cell);
  return CLOSED.some((pattern) => pattern.test(text));
}
