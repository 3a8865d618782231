/** Markup, nested freely and painted from first to last. */
export type Art = string | Art[];
export type Point = [x: number, y: number];

const markup = (art: Art): string => (typeof art === 'string' ? art : art.map(markup).join(''));

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  corner = 0,
): Art =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): Art =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const dot = (x: number, y: number, radius: number, fill: string): Art =>
  oval(x, y, radius, radius, fill);

export const shape = (path: string, fill: string): Art => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, colour: string, width: number): Art =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const through = (...points: Point[]): string => `M${points.join(' ')}`;

export const place = (x: number, y: number, scale: number, art: Art): Art =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${markup(art)}</g>`;

export const turn = (degrees: number, art: Art): Art =>
  `<g transform="rotate(${degrees})">${markup(art)}</g>`;

export const mirror = (axis: number, art: Art): Art =>
  `<g transform="matrix(-1 0 0 1 ${axis * 2} 0)">${markup(art)}</g>`;

export const bothSides = (art: Art): Art => [art, mirror(600, art)];

// Group `opacity` would cost the renderer an off-screen layer each time.
export const faint = (opacity: number, art: Art): Art =>
  `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${markup(art)}</g>`;

export const repeat = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** A repeatable stand-in for chance, from 0 up to 1. */
export function scatter(index: number, seed: number): number {
  const mixed = Math.imul(index * 7919 + seed * 104729 + 1, 0x9e3779b1);
  return ((Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 8) % 1000) / 1000;
}

export const cycle = <T>(choices: readonly [T, ...T[]], index: number): T =>
  choices[index % choices.length] ?? choices[0];

/** Blends two six-digit hex colours. */
export function mix(from: string, to: string, share: number): string {
  const channel = (colour: string, index: number): number =>
    parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16);
  const blended = repeat(3, (i) => channel(from, i) * (1 - share) + channel(to, i) * share);
  return `#${Buffer.from(blended.map(Math.round)).toString('hex')}`;
}

const stops = (colours: string[]): string =>
  colours
    .map((colour, i) => `<stop offset="${i / (colours.length - 1)}" stop-color="${colour}"/>`)
    .join('');

export const downward = (id: string, ...colours: string[]): Art =>
  `<linearGradient id="${id}" x2="0" y2="1">${stops(colours)}</linearGradient>`;

export const outward = (id: string, ...colours: string[]): Art =>
  `<radialGradient id="${id}">${stops(colours)}</radialGradient>`;

export const canvas = (width: number, height: number, art: Art): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">${markup(art)}</svg>`;
