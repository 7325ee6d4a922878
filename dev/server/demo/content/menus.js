import { addDays, mondayOf } from '../../../../rules/days.js';

const SCHOOLS = ['Jean Moulin', 'Les Tilleuls'];
// Counted from this Monday: last week, this week and next week, without Wednesdays.
const SCHOOL_DAYS = [-7, -6, -4, -3, 0, 1, 3, 4, 7, 8, 10, 11];

const MEALS = [
  ['Salade de lentilles', 'Omelette et pommes sautées', 'Fruit de saison', ['eggs', 'mustard']],
  ['Céleri rémoulade', 'Bœuf aux carottes', 'Fromage blanc', ['celery', 'eggs', 'mustard', 'milk']],
  ['Taboulé', 'Dinde et haricots verts', 'Compote de pommes', ['gluten']],
  ['Salade verte', 'Moules et frites', 'Crème caramel', ['molluscs', 'milk', 'eggs']],
  ['Velouté de poireaux', 'Poulet rôti et riz', 'Yaourt fermier', ['milk', 'celery']],
  [
    'Carottes râpées',
    'Gratin de poisson',
    'Gâteau aux noix',
    ['fish', 'gluten', 'nuts', 'milk', 'eggs'],
  ],
  ['Betteraves', 'Parmentier de lentilles', 'Teurgoule', ['milk']],
  ['Œuf mimosa', 'Colin et petits pois', 'Fruit de saison', ['eggs', 'fish', 'mustard']],
  ['Chou aux pommes', 'Sauté de porc au cidre', 'Riz au lait', ['sulphites', 'milk']],
  ['Potage de légumes', 'Lasagnes aux épinards', 'Poire au sirop', ['celery', 'gluten', 'milk']],
  ['Salade de maïs', 'Chili doux et riz', 'Salade de fruits', []],
  [
    'Rillettes de sardine',
    'Galette au camembert',
    'Tarte normande',
    ['fish', 'milk', 'gluten', 'eggs'],
  ],
];

export const menusAround = (today) =>
  SCHOOLS.flatMap((school, schoolIndex) =>
    SCHOOL_DAYS.map((offset, dayIndex) => {
      const [starter, main, dessert, allergens] =
        MEALS[(dayIndex + 4 * schoolIndex) % MEALS.length];
      return { school, date: addDays(mondayOf(today), offset), starter, main, dessert, allergens };
    }),
  );
