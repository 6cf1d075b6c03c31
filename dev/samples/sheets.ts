import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ContentType, MealType, Segment, WorkoutStyle } from '@fernhour/domain';
import { parse } from 'csv-parse/sync';
import { SAMPLES_DIR } from './paths';

type Cells<Column extends string> = Record<Column, string>;

export type ItemRow = { type: ContentType; style: WorkoutStyle | '' } & Cells<
  'title' | 'description' | 'duration' | 'trainer' | 'equipment' | 'tags' | 'free'
> &
  Cells<'media' | 'cover' | 'segments' | 'inhale' | 'hold1' | 'exhale' | 'hold2' | 'cycles'>;

type RecipeRow = { meal: MealType } & Cells<
  'title' | 'prep' | 'servings' | 'ingredients' | 'steps' | 'free' | 'cover'
>;

const readSheet = <Row>(name: string) =>
  parse<Row>(readFileSync(join(SAMPLES_DIR, `${name}.csv`)), { columns: true });

export const readSheets = () => ({
  items: readSheet<ItemRow>('items'),
  recipes: readSheet<RecipeRow>('recipes'),
  trainers: readSheet<Cells<'name' | 'bio' | 'photo'>>('trainers'),
});

export const listOf = (cell: string, separator = ', '): string[] =>
  cell.split(separator).filter(Boolean);

export const secondsOf = (clock: string): number =>
  clock.split(':').reduce((total, part) => total * 60 + Number(part), 0);

export const segmentsOf = (cell: string): Segment[] =>
  listOf(cell, '\n').map((line) => {
    const [clock = '', ...words] = line.split(' ');
    return { startSec: secondsOf(clock), label: words.join(' ') };
  });
