import { weekdayOf } from './days.js';
import { day, optional, someOf, text } from './fields.js';
import { z } from './zod.js';

export const MENU_COURSES = ['starter', 'main', 'dessert'];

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
const schoolDay = day.refine((date) => weekdayOf(date) <= 5, 'weekend');
const course = text(1, 500);

export const menuSchema = z.object({
  school: schoolName,
  date: schoolDay,
  starter: optional(course),
  main: course,
  dessert: optional(course),
  allergens: someOf(ALLERGENS).default([]),
});

/** A week is named by any of its days. Without `toSchool`, the copy is for the same school. */
export const copyWeekSchema = z.object({
  school: schoolName,
  fromWeek: day,
  toWeek: day,
  toSchool: optional(schoolName),
});
