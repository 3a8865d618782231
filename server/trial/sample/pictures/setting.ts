import { cycle, downward, mix, outward, type Art } from './svg';

export const GOLD = '#dcae55';
export const IVORY = '#fff6e8';
export const LAMPLIGHT = '#ffe9ad';

const BACKDROPS = ['skyline', 'sea', 'mountains', 'rocks', 'dunes', 'oasis'] as const;
export type Backdrop = (typeof BACKDROPS)[number];

interface Light {
  sky: [top: string, middle: string, horizon: string];
  shade: string;
  darkness: number;
  sunY: number;
}

const LIGHTS: [Light, ...Light[]] = [
  { sky: ['#3b2585', '#c9558f', '#ffbd82'], shade: '#3a1c66', darkness: 0.33, sunY: 300 },
  { sky: ['#2b94e0', '#86d0f3', '#e9f8f6'], shade: '#1d4f7a', darkness: 0, sunY: 140 },
  { sky: ['#0c123b', '#25317c', '#6b69b8'], shade: '#131a52', darkness: 0.5, sunY: 150 },
  { sky: ['#e8695c', '#fba762', '#ffe7a6'], shade: '#7a2b35', darkness: 0.17, sunY: 240 },
  { sky: ['#4f9fb8', '#c5d5d2', '#ffd8b8'], shade: '#4a4472', darkness: 0.08, sunY: 200 },
];

interface Palette {
  accent: string;
  deep: string;
  pale: string;
}

const PALETTES: [Palette, ...Palette[]] = [
  { accent: '#e5487b', deep: '#571a45', pale: '#f9d9dc' },
  { accent: '#f08a3c', deep: '#6e3421', pale: '#fbe6c8' },
  { accent: '#1fa08c', deep: '#0d4140', pale: '#dcefe0' },
  { accent: '#9466e8', deep: '#32206b', pale: '#e8dcf8' },
  { accent: '#cc3a3d', deep: '#56121e', pale: '#f6dfcb' },
  { accent: '#4783d6', deep: '#152a58', pale: '#dce8f6' },
  { accent: '#d9a233', deep: '#33292b', pale: '#f6ecd6' },
];

export interface Setting extends Light, Palette {
  variant: number;
  backdrop: Backdrop;
  /** A daylight colour as it looks at this hour. */
  lit: (colour: string) => string;
  /** The same, fading into the horizon as distance goes from 0 to 1. */
  far: (colour: string, distance: number) => string;
}

/** The three lists have coprime lengths, so a combination returns only after 210 variants. */
export function settingOf(variant: number): Setting {
  const light = cycle(LIGHTS, variant);
  const lit = (colour: string): string => mix(colour, light.shade, light.darkness);
  return {
    ...light,
    ...cycle(PALETTES, variant),
    variant,
    backdrop: cycle(BACKDROPS, variant),
    lit,
    far: (colour, distance) => mix(lit(colour), mix(light.sky[1], light.sky[2], 0.5), distance),
  };
}

export const gradients = ({ sky, shade, lit, deep, accent, pale }: Setting): Art => [
  downward('sky', ...sky),
  downward('window', '#ffb454', '#fff0bd'),
  downward('water', '#73ece4', lit('#0aa2dc')),
  downward('grass', lit('#7cc65a'), lit('#22804a')),
  downward('paving', lit('#f8e6c8'), lit('#e0b98f')),
  downward('shadow', `${shade}00`, `${shade}55`),
  downward('beam', '#fffbe055', '#fffbe000'),
  downward('velvet', deep, mix(deep, accent, 0.55)),
  downward('marble', pale, mix(pale, deep, 0.45)),
  outward('glow', '#ffe9adcc', '#ffd98a40', '#ffd98a00'),
];
