import { day, optional, someOf, text } from './fields.js';
import { z } from './zod.js';

/** The 14 allergens that EU Regulation 1169/2011 requires a canteen to declare. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
];

export const schoolName = text(1, 100);
const course = text(1, 500);

export const menuSchema = z.object({
  school: schoolName,
  date: day,
  starter: optional(course),
  main: course,
  dessert: optional(course),
  allergens: someOf(ALLERGENS).default([]),
});
