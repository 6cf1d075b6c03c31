import { arc, bead, crumb, heap, one, row } from './forms';
import * as pantry from './pantry';
import * as fresh from './produce';
import { alongToast, dip, twoToasts } from './servings';
import type { Dish } from './table';

export const SNACKS: Record<string, Dish> = {
  'hummus-with-crunchy-vegetables': [
    'plate',
    fresh.radish,
    arc(fresh.carrotBaton, 14, 255, 170, 120),
    arc(fresh.cucumber, 10, 258, -55, 130),
    arc(fresh.radish, 9, 258, 84, 80),
    dip('#e9c88a', 165),
    heap(pantry.chickpea, 9, 50),
    heap(fresh.chilli, 30, 130),
  ],
  'cocoa-date-bites': ['plate', pantry.almond, arc(pantry.dateBite, 7, 195), one(pantry.dateBite)],
  'apple-slices-with-almond-butter': [
    'board',
    pantry.almond,
    arc(fresh.apple, 17, 228),
    dip('#c0823f', 112),
    heap(pantry.pumpkinSeed, 10, 70),
  ],
  'crispy-spiced-chickpeas': [
    'bowl',
    pantry.chickpea,
    pantry.smooth('#8f4f1e'),
    heap(bead('#cf7f2e', 25, 22), 130, 275),
    heap(bead('#e8a548', 25, 22), 70, 235),
    heap(fresh.chilli, 80, 260),
  ],
  'chilli-lime-edamame': [
    'bowl',
    fresh.lime,
    heap(fresh.pod, 36, 235),
    heap(fresh.pod, 14, 170),
    heap(fresh.chilli, 60, 230),
    heap(pantry.sesame, 30, 220),
    one(fresh.lime, [170, 160]),
  ],
  'watermelon-feta-and-mint': [
    'plate',
    fresh.lime,
    arc(fresh.watermelon, 7, 180),
    heap(pantry.cheese, 30, 220),
    heap(fresh.basil, 6, 190),
  ],
  'berry-oat-muffins': [
    'board',
    fresh.blueberry,
    row(pantry.muffin, 3, [-235, -130], [235, -130]),
    row(pantry.muffin, 3, [-235, 130], [235, 130]),
  ],
  'chunky-guacamole': [
    'plate',
    fresh.lime,
    arc(pantry.tortillaChip, 17, 262),
    dip('#9cc24e', 178),
    heap(crumb('#c9dd7a', 20), 26, 150),
    heap(crumb('#e5432e', 14), 18, 150),
    heap(crumb('#a8488a', 8), 18, 150),
    heap(fresh.herb, 14, 140),
  ],
  'tomato-and-basil-bruschetta': [
    'board',
    fresh.basil,
    twoToasts(alongToast(fresh.tomato, 9), alongToast(fresh.basil, 2), alongToast(pantry.chia, 10)),
  ],
  'hillwalkers-trail-mix': [
    'bowl',
    pantry.almond,
    pantry.smooth('#7d5230'),
    heap(pantry.walnut, 44, 268),
    heap(pantry.almond, 50, 268),
    heap(pantry.pumpkinSeed, 60, 270),
    heap(fresh.cranberry, 32, 265),
    heap(pantry.chocolate, 10, 240),
    heap(pantry.cheese, 16, 250),
  ],
};
