import { outdoors } from './backdrops';
import { arch, archedWindow, najdiWall, wall } from './buildings';
import { bulb, CHANDELIER, LANTERN, stringLights } from './furniture';
import { flowers, palm, shrub } from './plants';
import { GOLD, IVORY, LAMPLIGHT, type Setting } from './setting';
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
  scatter,
  shape,
  type Art,
} from './svg';

function ballroom({ deep, accent, variant }: Setting): Art {
  const draped = [
    box(0, 0, 1200, 500, 'url(#velvet)'),
    faint(
      0.25,
      repeat(30, (i) => box(i * 40, 0, 16, 500, deep)),
    ),
    repeat(130, (i) => dot((i % 30) * 40 + 28, 70 + scatter(i, variant) * 340, 2.2, LAMPLIGHT)),
  ];
  const arcaded = [
    box(0, 0, 1200, 500, 'url(#marble)'),
    bothSides(
      repeat(3, (i) => [
        archedWindow(90 + i * 145, 470, 86, 290, GOLD),
        wall(152 + i * 145, 0, 20, 500, IVORY),
      ]),
    ),
  ];
  return [
    cycle([draped, arcaded], variant),
    box(0, 500, 1200, 300, 'url(#marble)'),
    faint(
      0.3,
      repeat(15, (i) => line(`M${40 + i * 80} 500L${i * 220 - 940} 800`, IVORY, 2)),
    ),
    repeat(6, (i) => [
      oval(100 + i * 200, 10, 124, 76, GOLD),
      oval(100 + i * 200, 4, 124, 76, mix(deep, accent, 0.3)),
    ]),
    bothSides([
      shape('M0 0h150Q140 230 40 340l30 190H0z', mix(deep, accent, 0.5)),
      line('M100 0Q96 210 24 336M50 0Q54 200 10 330M24 350l12 176', deep, 4),
      line('M0 344l42-4', GOLD, 9),
    ]),
  ];
}

const aisle = ({ accent, deep }: Setting, top: number): Art => [
  shape(`M545 ${top}h110L790 800H410z`, mix(accent, deep, 0.3)),
  bothSides(line(`M552 ${top + 2}L428 800`, GOLD, 4)),
];

const flowerStand = (setting: Setting): Art => [
  shape('M-20 0l17-14v-70l-14-26h34L3-84v70L20 0z', GOLD),
  place(0, -126, 0.95, flowers(setting, 2)),
];

function dressedTable(setting: Setting): Art {
  const chair = [
    line('M-20 0v-50M20 0v-50', GOLD, 4),
    box(-26, -52, 52, 12, GOLD, 5),
    oval(0, -82, 25, 32, GOLD),
    oval(0, -82, 20, 27, mix(setting.accent, setting.pale, 0.35)),
  ];
  return [
    faint(0.22, oval(0, 10, 165, 26, setting.deep)),
    [-122, -55, 55, 122].map((x) => place(x, Math.abs(x) > 99 ? -6 : -40, 0.95, chair)),
    shape('M-108-84l-6 84Q0 34 114 0l-6-84z', mix(setting.pale, IVORY, 0.5)),
    faint(
      0.12,
      repeat(8, (i) => line(`M${i * 26 - 91}-66v70`, setting.deep, 4)),
    ),
    oval(0, -84, 108, 25, '#ffffff'),
    [-78, -34, 34, 78].map((x) => oval(x, -66 - Math.abs(x) / 5, 15, 5, GOLD)),
    place(0, -84, 0.75, flowerStand(setting)),
    [-62, 62].map((x) => place(x, 44, 0.95, chair)),
  ];
}

function kosha(setting: Setting): Art {
  const { variant, accent, pale, deep } = setting;
  const ring = [
    dot(0, -200, 200, GOLD),
    dot(0, -200, 192, 'url(#window)'),
    repeat(15, (i) =>
      place(
        205 * Math.cos(2.5 + i * 0.316),
        205 * Math.sin(2.5 + i * 0.316) - 200,
        0.9 + (i % 3) * 0.14,
        flowers(setting, i),
      ),
    ),
  ];
  const arches = [
    [-205, 205, 0].map((x) => {
      const outline = arch(x, 0, x ? 150 : 290, x ? 310 : 430);
      return [
        shape(outline, 'url(#velvet)'),
        line(outline, GOLD, 10),
        place(x, x ? -300 : -415, 1.15, flowers(setting, 1)),
      ];
    }),
    dot(0, -200, 180, 'url(#glow)'),
  ];
  const canopy = [
    box(-240, -370, 480, 370, pale),
    repeat(15, (i) => [
      line(`M${i * 30 - 210}-370v${130 + (i % 3) * 36}`, GOLD, 2),
      bulb(i * 30 - 210, (i % 3) * 36 - 240),
    ]),
    repeat(6, (i) => [-240, 240].map((x) => place(x, -40 - i * 58, 0.95, flowers(setting, i)))),
    repeat(9, (i) => place(i * 60 - 240, -372, 1.15, flowers(setting, i))),
  ];
  return [
    cycle([ring, arches, canopy], variant),
    repeat(3, (i) => [
      wall(-340 - i * 30, i * 22, 680 + i * 60, 22, IVORY),
      box(-340 - i * 30, i * 22, 680 + i * 60, 3, GOLD),
    ]),
    line('M-120 0v-110q30-40 70-32q50-36 100 0q40-8 70 32V0', GOLD, 12),
    shape('M-120-30v-80q30-40 70-32q50-36 100 0q40-8 70 32v80z', '#ffffff'),
    [-100, 56].map((x) => box(x, -98, 44, 44, accent, 12)),
    box(-130, -58, 260, 38, mix(pale, deep, 0.12), 14),
    [-148, 118].map((x) => box(x, -86, 30, 66, IVORY, 15)),
    [-290, -220, 220, 290].map((x, i) => place(x, -24, 1, flowers(setting, i))),
  ];
}

export const hall = (setting: Setting): Art => [
  ballroom(setting),
  aisle(setting, 510),
  place(600, 485, 0.5, kosha(setting)),
  bothSides([
    place(130, 560, 0.55, dressedTable(setting)),
    place(370, 590, 0.66, dressedTable(setting)),
    place(200, 745, 1.2, dressedTable(setting)),
    place(310, 170, 0.8, CHANDELIER),
  ]),
  place(600, 135, 1.15, CHANDELIER),
];

export const stage = (setting: Setting): Art => [
  ballroom(setting),
  aisle(setting, 620),
  place(600, 570, 1.02, kosha(setting)),
  bothSides([
    place(220, 170, 0.75, CHANDELIER),
    place(130, 730, 1.6, flowerStand(setting)),
    place(370, 730, 1, LANTERN),
  ]),
];

export const entrance = (setting: Setting): Art => [
  outdoors(setting, 'paving'),
  stringLights(110, 70, 0),
  place(600, 560, 1, [
    najdiWall(setting, -420, 28, 220, setting.pale),
    najdiWall(setting, -165, 11, 330, IVORY),
  ]),
  shape(arch(600, 560, 220, 275), setting.deep),
  archedWindow(600, 558, 160, 235, GOLD),
  oval(600, 570, 420, 90, 'url(#glow)'),
  aisle(setting, 560),
  bothSides([
    repeat(3, (i) => archedWindow(230 + i * 78, 540, 50, 140, GOLD)),
    repeat(3, (i) => place(200 + i * 90, 578, 0.6, shrub(setting))),
    place(475, 585, 0.9, flowerStand(setting)),
    repeat(3, (i) => place(455 - i * 50, 640 + i * 62, 0.6 + i * 0.22, LANTERN)),
    place(90, 700, 1.4, palm(setting)),
  ]),
];
