import { recipeInputSchema, type RecipeInput } from '../../editor/inputs';
import { MEAL_LABELS } from '../../labels';
import { MEAL_TYPES } from '../../vocabulary';
import { readCount, readMinutes } from '../cells/amounts';
import { readIngredient, writeIngredient } from '../cells/lines';
import { readChoice, readLines } from '../cells/text';
import type { SheetFormat } from './format';
import { coverColumn, freeColumn, titleColumn } from './shared';

export const RECIPE_SHEET: SheetFormat<RecipeInput> = {
  columns: [
    titleColumn('Overnight Oats', ['recipe', 'recipe name']),
    {
      name: 'meal',
      aliases: ['meal type', 'course'],
      path: 'mealType',
      isNeeded: true,
      example: 'Breakfast',
      write: ({ mealType }) => MEAL_LABELS[mealType],
      read: (cell) => ({ mealType: readChoice(cell, MEAL_TYPES, MEAL_LABELS) }),
    },
    {
      name: 'prep',
      aliases: ['prep min', 'prep mins', 'prep minutes', 'prep time'],
      path: 'prepMin',
      isNeeded: true,
      example: '10 min',
      write: ({ prepMin }) => `${prepMin} min`,
      read: (cell, { header }) => ({ prepMin: readMinutes(cell, header) }),
    },
    {
      name: 'servings',
      aliases: ['serves', 'portions'],
      path: 'servings',
      isNeeded: true,
      example: '2',
      write: ({ servings }) => String(servings),
      read: (cell) => ({ servings: readCount(cell, /^serves|(servings?|portions?|people)$/i) }),
    },
    {
      name: 'ingredients',
      path: 'ingredients',
      isNeeded: true,
      example: '1 1/2 cups | rolled oats\n2 cups | milk',
      write: ({ ingredients }) => ingredients.map(writeIngredient).join('\n'),
      read(cell, { warn }) {
        const ingredients = readLines(cell).map(readIngredient);
        if (ingredients.length === 1 && ingredients.some(({ item }) => /[,|]/.test(item))) {
          warn('This is read as one ingredient. Put several on a line each, or between semicolons');
        }
        return { ingredients };
      },
    },
    {
      name: 'steps',
      aliases: ['steps md', 'method', 'instructions', 'directions'],
      path: 'stepsMd',
      isNeeded: true,
      example: '1. Stir the oats into the milk.\n2. Chill until morning.',
      write: ({ stepsMd }) => stepsMd,
      read: (stepsMd) => ({ stepsMd }),
    },
    freeColumn,
    coverColumn('overnight-oats.jpg'),
  ],
  hasIds: true,
  blank: {
    title: '',
    mealType: 'breakfast',
    prepMin: 0,
    servings: 0,
    ingredients: [],
    stepsMd: '',
    free: false,
    published: false,
    coverId: null,
  },
  titleOf: ({ title }) => title,
  check: (draft) => recipeInputSchema.safeParse(draft),
};
