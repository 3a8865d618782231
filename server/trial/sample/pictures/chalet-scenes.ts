import { outdoors } from './backdrops';
import { arch, chalet, najdiWall } from './buildings';
import { COFFEE_TRAY, floorSeats, LANTERN, sadu, stringLights } from './furniture';
import { palm, shrub } from './plants';
import { GOLD, IVORY, type Setting } from './setting';
import {
  bothSides,
  box,
  cycle,
  dot,
  faint,
  line,
  mix,
  oval,
  place,
  repeat,
  shape,
  type Art,
} from './svg';

const BARBECUE: Art = [
  faint(
    0.25,
    repeat(3, (i) => line(`M${i * 36 - 36}-130q-22-30 0-56t0-56`, IVORY, 12)),
  ),
  dot(0, -104, 130, 'url(#glow)'),
  repeat(6, (i) =>
    shape(
      `M${i * 20 - 60}-96q-6-18 12-${34 + (i % 2) * 12}q0 16 10 ${34 + (i % 2) * 12}z`,
      i % 2 ? '#ffc247' : '#ff7f32',
    ),
  ),
  line('M-56 0l16-66M56 0L40-66M-48-24h96', '#2e2838', 7),
  shape('M-78-100H78L62-58H-62z', '#2e2838'),
  line('M-86-100H86', '#c9c4d0', 5),
];

export const garden = (setting: Setting): Art => [
  outdoors(setting, 'grass'),
  place(0, 510, 0.8, najdiWall(setting, 0, 50, 70)),
  repeat(8, (i) => place(40 + i * 165, 524, 0.75, shrub(setting))),
  place(450, 600, 1, [
    oval(0, -110, 330, 210, 'url(#glow)'),
    shape('M-250-14H250l60 70h-620z', 'url(#paving)'),
    line('M-230 0v-280M230 0v-280M-264-274H264', setting.lit('#7d4c2e'), 16),
    repeat(12, (i) => line(`M${i * 44 - 242}-280l${i * 2 - 11}-22`, setting.lit('#a56c3f'), 10)),
    shape(
      'M-222-266h90q-10 110-76 150l14 112h-28zM222-266h-90q10 110 76 150L194-4h28z',
      setting.lit(IVORY),
    ),
    line('M0-270v30', '#7a4c26', 3),
    place(0, -180, 0.9, LANTERN),
    place(0, 10, 1, floorSeats(setting, 3)),
  ]),
  repeat(4, (i) =>
    oval(560 + i * i * 12 + i * 30, 680 + i * 36, 46 + i * 9, 11 + i * 2, 'url(#paving)'),
  ),
  place(420, 680, 0.8, COFFEE_TRAY),
  place(880, 680, 1.15, BARBECUE),
  bothSides([place(60, 690, 1.45, palm(setting)), place(90, 820, 1.7, shrub(setting))]),
  stringLights(130, 90, 50),
  stringLights(220, 70, -130),
];

export function majlis(setting: Setting): Art {
  const { pale, deep, accent, variant } = setting;
  const windows = cycle(
    [
      [340, 600, 860],
      [210, 470, 730, 990],
    ],
    variant,
  )
    .map((x) => arch(x, 450, 200, 320))
    .join('');
  return [
    outdoors(setting, 'paving'),
    `<path fill-rule="evenodd" d="M0 0h1200v580H0z${windows}" fill="${mix(pale, '#e3b98a', 0.45)}"/>`,
    line(windows, IVORY, 14),
    box(0, 460, 1200, 120, 'url(#shadow)'),
    box(0, 0, 1200, 56, '#5e3826'),
    repeat(20, (i) => dot(30 + i * 60, 44, 15, '#96613a')),
    sadu(0, 86, 50, deep),
    shape('M220 620H980l200 180H20z', deep),
    line('M240 636H960l150 146H90z', GOLD, 4),
    repeat(7, (i) =>
      place(240 + i * 120, 712, 1, [
        shape('M-58 0L0-42 58 0 0 48z', accent),
        shape('M-24 0L0-17 24 0 0 20z', pale),
      ]),
    ),
    place(600, 604, 1.12, floorSeats(setting, 7)),
    bothSides([
      place(30, 720, 1.45, floorSeats(setting, 1)),
      line('M70 100v110', '#7a4c26', 3),
      place(70, 300, 1.4, LANTERN),
      place(250, 680, 1.1, LANTERN),
    ]),
    place(600, 730, 1.45, COFFEE_TRAY),
  ];
}

export const lockedGate = (setting: Setting): Art => [
  outdoors(setting, 'paving'),
  place(600, 500, 0.8, chalet(setting)),
  bothSides([
    place(130, 600, 1.25, palm(setting)),
    place(0, 700, 1.4, [najdiWall(setting, 0, 6, 230), najdiWall(setting, 150, 3, 330, '#ebb87e')]),
    repeat(8, (i) => line(`M${352 + i * 34} 690V${290 - i * 11}`, '#2e2838', 10)),
    line('M340 340H592M340 500H592M340 670H592', '#2e2838', 14),
    place(110, 720, 1.3, shrub(setting)),
  ]),
  repeat(7, (i) => line(`M${526 + i * 21} ${440 + i * (6 - i) * 3}a13 9 0 1 0 0-1`, '#d5d9e2', 5)),
  line('M572 520v-28a28 28 0 0 1 56 0v28', '#eef1f6', 12),
  box(550, 512, 100, 86, '#efb42f', 14),
  dot(600, 546, 11, '#2e2838'),
  line('M600 548v26', '#2e2838', 8),
];
