import { GOLD, IVORY, LAMPLIGHT, type Setting } from './setting';
import { box, dot, faint, line, mix, oval, place, repeat, shape, type Art } from './svg';

export const bulb = (x: number, y: number): Art => [
  dot(x, y, 26, 'url(#glow)'),
  dot(x, y, 6, LAMPLIGHT),
];

export const stringLights = (y: number, sag: number, tilt: number): Art => [
  line(`M0 ${y}q600 ${sag * 2 + tilt / 2} 1200 ${tilt}`, '#43324a', 2),
  repeat(21, (i) => bulb(i * 60, y + 7 + (sag * i * (20 - i)) / 100 + (tilt * i) / 20)),
];

export const LANTERN: Art = [
  dot(0, -30, 80, 'url(#glow)'),
  shape('M-12 0l-6-46h36L12 0z', 'url(#window)'),
  line('M-12 0l-6-46h36L12 0zM0 0v-46', '#7a4c26', 3),
  shape('M-21-46L0-72l21 26z', '#7a4c26'),
];

export const CHANDELIER: Art = [
  line('M0-400V0', GOLD, 3),
  dot(0, 20, 190, 'url(#glow)'),
  [13, 9, 5].map((drops, tier) =>
    place(-(drops - 1) * 7, tier * 32, 1, [
      repeat(drops, (i) => shape(`M${i * 14} 0l5 22-5 12-5-12z`, i % 2 ? LAMPLIGHT : '#ffffff')),
      line(`M-5 0h${drops * 14 - 4}`, GOLD, 5),
    ]),
  ),
  line('M-84 0Q-16-20 0-76Q16-20 84 0M-40 0Q-8-30 0-76Q8-30 40 0', LAMPLIGHT, 2),
];

export const lounger = ({ lit, accent, shade }: Setting): Art => [
  faint(0.18, oval(0, 2, 84, 8, shade)),
  line('M-56 0l6-20M44 0l-6-20', lit('#8a5a3a'), 6),
  line('M-66-24H28l42-40', lit(IVORY), 14),
  line('M46-54l15-14M-44-29h30', lit(accent), 12),
];

export const parasol = ({ lit, accent }: Setting): Art => [
  line('M0 0v-196', lit('#8a5a3a'), 5),
  shape('M-110-136Q-70-186 0-190Q70-186 110-136z', lit(accent)),
  shape('M-66-136Q-44-180 0-190Q44-180 66-136H24L0-190l-24 54z', lit(IVORY)),
];

/** A band of the diamonds woven into Bedouin cloth. */
export const sadu = (x: number, y: number, diamonds: number, ground: string): Art => [
  box(x, y - 14, diamonds * 24, 28, ground),
  repeat(diamonds, (i) => shape(`M${x + i * 24} ${y}l12-10 12 10-12 10z`, i % 2 ? GOLD : IVORY)),
];

export const floorSeats = ({ accent, deep }: Setting, seats: number): Art =>
  repeat(seats, (i) =>
    place((i - seats / 2) * 128, 0, 1, [
      faint(0.25, box(-4, -8, 136, 16, deep, 8)),
      box(4, -122, 120, 84, mix(accent, deep, 0.25), 14),
      sadu(4, -84, 5, deep),
      box(0, -46, 128, 46, accent, 10),
      box(0, -20, 128, 20, mix(accent, deep, 0.55), 5),
    ]),
  );

export const COFFEE_TRAY: Art = [
  faint(0.25, oval(0, 4, 110, 16, '#2a1420')),
  line('M-64 0l10-34M64 0L54-34', '#5e3826', 10),
  oval(0, -36, 104, 20, '#a87830'),
  oval(0, -41, 104, 18, '#f3d48c'),
  line('M-6-112q44-8 12 48', '#a87830', 5),
  shape(
    'M-48-44q-8-22 14-46l-6-28q12-8 16-32q4 24 16 32l-6 28Q8-66 0-44zM-38-76q-22-12-20-36l-16-4q24-14 26 6l16 18z',
    '#c48d2c',
  ),
  line('M-38-54q-2-12 9-27M-36-117h24', LAMPLIGHT, 3),
  [26, 54].map((x) => shape(`M${x}-58h22l-5 18h-12z`, '#ffffff')),
];
