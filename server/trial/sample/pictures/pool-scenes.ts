import { outdoors } from './backdrops';
import { chalet } from './buildings';
import { LANTERN, lounger, parasol, stringLights } from './furniture';
import { palm, shrub } from './plants';
import { IVORY, LAMPLIGHT, type Setting } from './setting';
import {
  bothSides,
  box,
  cycle,
  faint,
  line,
  oval,
  place,
  repeat,
  scatter,
  shape,
  type Art,
} from './svg';

const POOL_OUTLINES = [
  'M270 560H830L1010 750H110z',
  'M130 660C130 560 380 552 540 560S860 560 920 650S700 770 520 756S130 770 130 660z',
  'M300 560H800L1060 830H20z',
] as const;

function poolside(setting: Setting, contents: Art): Art {
  const { variant, lit } = setting;
  const outline = cycle(POOL_OUTLINES, variant);
  return [
    outdoors(setting, cycle(['paving', 'paving', 'grass'], variant)),
    repeat(11, (i) => place(i * 120, 486, 0.6 + (i % 2) * 0.15, shrub(setting))),
    place(cycle([130, 730, 200], variant), 500, 0.85, palm(setting)),
    place(
      cycle([460, 400, 520], variant),
      510,
      cycle([1.05, 1.12, 0.95], variant),
      chalet(setting),
    ),
    line(outline, lit('#fffaf0'), 34),
    `<clipPath id="pool"><path d="${outline}"/></clipPath><g clip-path="url(#pool)">`,
    contents,
    faint(0.22, place(0, 10, 1, line(outline, '#0b4f80', 22))),
    '</g>',
    line(
      'M330 606v-62q-10-24-24 0M364 606v-62q-10-24-24 0M330 574h34M330 594h34',
      lit('#eef3f8'),
      5,
    ),
    place(990, 580, 1, parasol(setting)),
    place(950, 574, 0.85, lounger(setting)),
    place(1030, 640, 1.05, lounger(setting)),
    place(170, 570, 0.7, LANTERN),
    place(cycle([1150, 50], variant), 700, 1.5, palm(setting)),
    setting.darkness > 0.4 ? stringLights(170, 60, -70) : [],
    bothSides(place(20, 815, 1.6, shrub(setting))),
  ];
}

export const pool = (setting: Setting): Art =>
  poolside(setting, [
    box(0, 540, 1200, 260, 'url(#water)'),
    faint(
      0.45,
      repeat(26, (i) => box(330 + scatter(i, 1) * 330, 584 + i * 3.5, 70 - i, 4, LAMPLIGHT, 2)),
    ),
    faint(
      0.4,
      repeat(30, (i) =>
        line(`M${100 + scatter(i, 2) * 860} ${596 + i * 7}q16-8 32 0t32 0`, '#ffffff', 2.5),
      ),
    ),
    place(420 + scatter(setting.variant, 4) * 340, 680, 1, [
      faint(0.2, oval(6, 20, 66, 20, '#0b4f80')),
      line('M-46 0a46 18 0 1 0 92 0a46 18 0 1 0-92 0', setting.accent, 21),
      shape('M-9 7H9l4 21h-26zM-8-7H8l3-21h-22zM35-3l21-4v14l-21-4zM-35-3l-21-4v14l21-4z', IVORY),
    ]),
  ]);

export const emptyPool = (setting: Setting): Art =>
  poolside(setting, [
    box(0, 540, 1200, 260, setting.lit('#cfdcd8')),
    box(0, 540, 1200, 96, setting.lit('#93b2b6')),
    faint(0.3, [
      repeat(30, (i) => line(`M${i * 40} 540v96l${(i - 14) * 18} 170`, '#40606a', 1.5)),
      repeat(9, (i) => line(`M0 ${564 + i * 24}h1200`, '#40606a', 1.5)),
    ]),
    shape('M420 700q20-34 130-26t150 24q-10 34-140 26t-140-24', setting.lit('#85884a')),
    repeat(36, (i) => oval(200 + scatter(i, 1) * 700, 645 + scatter(i, 2) * 100, 9, 4, '#86602f')),
  ]);
