import { cycle } from './random';

export type Point = readonly [x: number, y: number];
/** Markup, or any nesting of lists of it, in the order in which it is painted. */
export type Art = string | Art[];
type Attributes = Record<string, string | number>;

const markup = (art: Art): string => (typeof art === 'string' ? art : art.map(markup).join(''));

export function element(name: string, attributes: Attributes, children: Art = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${pairs.join('')}>${markup(children)}</${name}>`;
}

export const svg = (width: number, height: number, art: Art): Buffer =>
  Buffer.from(element('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, art));

export const lerp = (from: number, to: number, share: number) => from + (to - from) * share;

export const between = (from: Point, to: Point, share = 0.5): Point => [
  lerp(from[0], to[0], share),
  lerp(from[1], to[1], share),
];

export const toward = ([x, y]: Point, degrees: number, length: number): Point => [
  x + Math.cos((degrees * Math.PI) / 180) * length,
  y + Math.sin((degrees * Math.PI) / 180) * length,
];

export const bearing = (from: Point, to: Point) =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;

export const distance = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** Blends two colours written as #rrggbb. */
export function mix(from: string, to: string, share: number): string {
  const channel = (colour: string, at: number) => parseInt(colour.slice(at, at + 2), 16);
  const blend = (at: number) => Math.round(lerp(channel(from, at), channel(to, at), share));
  return `#${Buffer.from([1, 3, 5].map(blend)).toString('hex')}`;
}

export const darker = (colour: string, share: number) => mix(colour, '#1c1226', share);
export const lighter = (colour: string, share: number) => mix(colour, '#fffaf0', share);

export const rect = ([x, y]: Point, width: number, height: number, fill: string, rx = 0) =>
  element('rect', { x, y, width, height, fill, rx });

export const ellipse = ([cx, cy]: Point, rx: number, ry: number, fill: string, opacity = 1) =>
  element('ellipse', { cx, cy, rx, ry, fill, 'fill-opacity': opacity });

export const circle = (centre: Point, radius: number, fill: string, opacity = 1) =>
  ellipse(centre, radius, radius, fill, opacity);

export const shape = (d: string, fill: string, opacity = 1) =>
  element('path', { d, fill, 'fill-opacity': opacity });

export const line = (d: string, stroke: string, width: number, opacity = 1) =>
  element('path', {
    d,
    stroke,
    fill: 'none',
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const straight = (points: Point[]) => `M${points.join('L')}`;

/** A closed path that rounds every corner of a polygon. */
export function rounded(points: Point[]): string {
  const middle = (index: number) => between(cycle(points, index), cycle(points, index + 1));
  const corners = points.map((point, index) => `Q${point} ${middle(index)}`);
  return `M${middle(points.length - 1)}${corners.join('')}Z`;
}

export const place = (at: Point, art: Art, scale: number | Point = 1, degrees = 0) =>
  element('g', { transform: `translate(${at}) rotate(${degrees}) scale(${scale})` }, art);

export const faded = (opacity: number, art: Art) => element('g', { opacity }, art);

let definitions = 0;
function define(name: string, attributes: Attributes, content: Art, draw: (url: string) => Art) {
  const id = `d${++definitions}`;
  return [element(name, { id, ...attributes }, content), draw(`url(#${id})`)];
}

export const clipped = (outline: Art, art: Art): Art =>
  define('clipPath', {}, outline, (url) => element('g', { 'clip-path': url }, art));

type Stop = [offset: number, colour: string, opacity?: number];

const stopsOf = (stops: Stop[]) =>
  stops.map(([offset, colour, opacity = 1]) =>
    element('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );

/** Draws with a paint that changes from top to bottom. */
export const shaded = (stops: Stop[], draw: (paint: string) => Art): Art =>
  define('linearGradient', { x2: 0, y2: 1 }, stopsOf(stops), draw);

/** Soft light or shadow, which costs far less to render than a blur. */
export function glow(centre: Point, [rx, ry]: Point, colour: string, opacity: number): Art {
  const stops = [0, 0.25, 0.5, 0.75, 1].map((at): Stop => [at, colour, (1 - at) ** 1.6]);
  return define('radialGradient', {}, stopsOf(stops), (paint) =>
    ellipse(centre, rx, ry, paint, opacity),
  );
}

/** Casts a shadow, as if `art` stood `height` above the page. */
export function raised(height: number, art: Art): Art {
  const shadow = element('feDropShadow', {
    dx: height * 0.6,
    dy: height,
    stdDeviation: height * 0.8,
    'flood-color': '#2a1408',
    'flood-opacity': 0.35,
  });
  const region = {
    x: -0.2,
    y: -0.2,
    width: 1.4,
    height: 1.4,
    'color-interpolation-filters': 'sRGB',
  };
  return define('filter', region, shadow, (filter) => element('g', { filter }, art));
}
