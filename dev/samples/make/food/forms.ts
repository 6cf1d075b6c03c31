import { times, type Random } from '../random';
import {
  between,
  circle,
  darker,
  ellipse,
  lighter,
  place,
  raised,
  rect,
  rounded,
  shape,
  toward,
  type Art,
  type Point,
} from '../svg';

/** One piece of food, seen from above, lying on the origin. */
export type Piece = (random: Random) => Art;

export const CENTRE: Point = [0, 0];
const GOLDEN_ANGLE = 137.5;

export const blob = (random: Random, radius: number, fill: string, roughness = 0.12, corners = 9) =>
  shape(
    rounded(
      times(corners, (corner) =>
        toward(CENTRE, (corner * 360) / corners, radius * random(1 - roughness, 1 + roughness)),
      ),
    ),
    fill,
  );

export const around = (count: number, art: Art): Art =>
  times(count, (index) => place(CENTRE, art, 1, (index * 360) / count));

/** Anything round and glossy. */
export const bead =
  (colour: string, rx: number, ry = rx): Piece =>
  (random) => [
    ellipse(CENTRE, rx, ry, darker(colour, random(0.08, 0.2))),
    ellipse([-rx * 0.08, -ry * 0.1], rx * 0.86, ry * 0.84, colour),
    ellipse([-rx * 0.35, -ry * 0.4], rx * 0.24, ry * 0.16, '#ffffff', 0.45),
  ];

export const cube =
  (colour: string, size: number, edge = darker(colour, 0.12)): Piece =>
  (random) => [
    rect([-size / 2, -size / 2], size, size, edge, size / 5),
    rect(
      [-size / 2 + 2, -size / 2 + 2],
      size * 0.8,
      size * 0.8,
      lighter(colour, random(0, 0.18)),
      size / 6,
    ),
  ];

export const crumb =
  (colour: string, size: number): Piece =>
  (random) =>
    blob(random, size * random(0.7, 1.2), darker(colour, random(0, 0.1)), 0.3, 7);

export const stick =
  (colour: string, length: number, width: number): Piece =>
  (random) => [
    rect([-length / 2, -width / 2], length, width, darker(colour, random(0, 0.12)), width / 3),
    rect(
      [-length * 0.42, -width * 0.3],
      length * 0.84,
      width * 0.3,
      lighter(colour, 0.25),
      width / 6,
    ),
  ];

export const slice =
  (skin: string, inside: string, radius: number, detail: Art = ''): Piece =>
  () => [circle(CENTRE, radius, skin), circle(CENTRE, radius * 0.88, inside), detail];

/** Pieces spread evenly over a disc, each turned its own way. */
export const heap =
  (piece: Piece, count: number, radius: number, at = CENTRE): Piece =>
  (random) => {
    const turn = random(0, 360);
    return raised(
      3,
      times(count, (index) => {
        const spot = toward(
          at,
          turn + index * GOLDEN_ANGLE + random(-9, 9),
          radius * Math.sqrt(1 - (index + 0.5) / count),
        );
        return place(spot, piece(random), random(0.9, 1.1), random(0, 360));
      }),
    );
  };

export const row =
  (piece: Piece, count: number, from: Point, to: Point, turn = 0): Piece =>
  (random) =>
    times(count, (index) =>
      raised(
        3,
        place(between(from, to, index / (count - 1)), piece(random), 1, turn + random(-5, 5)),
      ),
    );

/** Pieces along part of a circle, each pointing outward. */
export const arc =
  (piece: Piece, count: number, radius: number, from = 0, sweep = 360): Piece =>
  (random) =>
    times(count, (index) => {
      const angle = from + (sweep * index) / count;
      return raised(
        3,
        place(toward(CENTRE, angle, radius), piece(random), 1, angle + random(-6, 6)),
      );
    });

export const layers =
  (...pieces: Piece[]): Piece =>
  (random) =>
    pieces.map((piece) => piece(random));

export const one =
  (piece: Piece, at = CENTRE, turn = 0, size = 1): Piece =>
  (random) =>
    raised(5, place(at, piece(random), size, turn));
