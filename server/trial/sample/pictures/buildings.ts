import { IVORY, type Setting } from './setting';
import { box, cycle, faint, line, oval, place, repeat, shape, type Art } from './svg';

/** The outline of a pointed arch standing on (x, y). */
export function arch(x: number, y: number, width: number, height: number): string {
  const half = width / 2;
  const top = y - height;
  return `M${x - half} ${y}V${top + width * 0.6}Q${x - half} ${top + half * 0.4} ${x} ${top}Q${x + half} ${top + half * 0.4} ${x + half} ${top + width * 0.6}V${y}z`;
}

export const archedWindow = (
  x: number,
  y: number,
  width: number,
  height: number,
  frame: string,
): Art => [
  shape(arch(x, y, width, height), 'url(#window)'),
  line(arch(x, y, width, height), frame, 6),
  line(`M${x} ${y}v${-height}m${-width / 2} ${width * 0.6}h${width}`, frame, 3),
];

export const wall = (x: number, y: number, width: number, height: number, colour: string): Art =>
  [colour, 'url(#shadow)'].map((fill) => box(x, y, width, height, fill));

export const najdiWall = (
  { lit }: Setting,
  x: number,
  merlons: number,
  height: number,
  clay = '#dea56c',
): Art =>
  place(x, -height, 1, [
    wall(0, 0, merlons * 30, height, lit(clay)),
    box(0, -2, merlons * 30, 7, lit(IVORY)),
    repeat(merlons, (i) => [
      shape(`M${i * 30} 0l15-24 15 24z`, lit(IVORY)),
      shape(`M${i * 30 + 8} 36l7-13 7 13z`, lit('#8a5232')),
    ]),
  ]);

const glazing = (x: number, y: number, panes: number, height: number, frame: string): Art => [
  box(x - 4, y - 4, panes * 50 + 4, height + 8, frame),
  repeat(panes, (i) => box(x + i * 50, y, 46, height, 'url(#window)')),
];

const najdiHouse = (setting: Setting): Art => [
  najdiWall(setting, -130, 13, 180),
  najdiWall(setting, -270, 5, 280, '#ebb87e'),
  repeat(4, (i) => archedWindow(-62 + i * 88, -3, 58, 116, setting.lit(IVORY))),
  archedWindow(-195, -160, 38, 62, setting.lit(IVORY)),
  box(-232, -122, 74, 122, setting.lit(IVORY)),
  box(-225, -115, 60, 115, setting.lit(setting.accent)),
  repeat(4, (i) => line(`M-219 ${-92 + i * 24}l8-9 8 9 8-9 8 9 8-9 8 9`, setting.pale, 3)),
];

const modernVilla = ({ lit }: Setting): Art => [
  wall(-260, -145, 520, 145, lit('#fbf5ec')),
  wall(-220, -270, 330, 120, lit('#fbf5ec')),
  glazing(-100, -248, 4, 84, lit('#40384a')),
  glazing(-150, -118, 8, 114, lit('#40384a')),
  repeat(8, (i) => [
    box(-214 + i * 13, -268, 9, 116, lit('#b0703f')),
    box(-256 + i * 12, -140, 8, 140, lit('#b0703f')),
  ]),
  box(-244, -284, 400, 17, lit('#ffffff')),
  box(-282, -156, 590, 18, lit('#ffffff')),
  faint(0.35, box(110, -196, 180, 40, '#d5f3ff')),
];

const hijaziHouse = ({ lit, accent }: Setting): Art => [
  wall(-270, -160, 540, 160, lit('#fdf0dc')),
  wall(-125, -290, 250, 290, lit('#fffaf0')),
  repeat(10, (i) => shape(arch(-112.5 + i * 25, -288, 22, 22), lit('#fffaf0'))),
  [-278, 125].map((x) => box(x, -168, 153, 11, lit(accent))),
  [-230, -165, -55, 55, 165, 230].map((x) =>
    archedWindow(x, -3, Math.abs(x) < 99 ? 76 : 46, 116, lit('#2a8088')),
  ),
  shape('M-104-256l16-18H88l16 18H88v100l-18 18H-70l-18-18v-100z', lit('#2a8088')),
  glazing(-73, -246, 3, 44, lit('#1c5c66')),
  repeat(10, (i) => line(`M${-78 + i * 16}-188l12 28m0-28l-12 28`, lit('#a5e0d8'), 2)),
];

const gabledLodge = ({ lit, deep }: Setting): Art => {
  const gable = [
    wall(-150, -150, 300, 150, lit('#b57c50')),
    shape('M-150-149L0-290l150 141z', lit('#b57c50')),
    shape('M-105-4v-136L0-240l105 100V-4z', 'url(#window)'),
    line('M-105-130h210M-36-4v-200M36-4v-200', lit('#6a422c'), 6),
    line('M-170-134L0-294l170 160', lit(deep), 20),
  ];
  return [place(160, 0, 0.72, gable), place(-95, 0, 1, gable)];
};

export const chalet = (setting: Setting): Art => [
  oval(0, 10, 380, 50, 'url(#glow)'),
  cycle([najdiHouse, hijaziHouse, gabledLodge, modernVilla], setting.variant)(setting),
  box(-285, 0, 570, 10, setting.lit('#fff1da')),
];
