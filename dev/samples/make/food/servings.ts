import { circle, place } from '../svg';
import { blob, CENTRE, heap, layers, one, row, type Piece } from './forms';
import * as pantry from './pantry';
import * as fresh from './produce';

export const spread =
  (colour: string): Piece =>
  (random) =>
    place(CENTRE, blob(random, 112, colour, 0.08, 16), [1, 1.6]);

export function twoToasts(...toppings: Piece[]): Piece {
  const toast = layers(pantry.toast, ...toppings);
  return layers(one(toast, [-150, -10], -8), one(toast, [150, 14], 7));
}

export const alongToast = (piece: Piece, count: number) =>
  layers(heap(piece, count, 84, [0, -76]), heap(piece, count, 84, [0, 76]));

export const dip = (colour: string, radius: number) =>
  one(layers(() => circle(CENTRE, radius + 16, '#3f6f78'), pantry.smooth(colour, radius)));

export const taco = layers(
  pantry.flatbread(165, '#f4d891'),
  heap(pantry.blackBean, 44, 105),
  heap(fresh.corn, 24, 105),
  row(fresh.avocado, 2, [0, -16], [0, 26]),
  heap(fresh.redOnion, 3, 90),
  heap(fresh.herb, 9, 100),
);
