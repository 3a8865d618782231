import { outdoors } from './backdrops';
import { bulb } from './furniture';
import { palm, shrub } from './plants';
import { IVORY, type Setting } from './setting';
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
  through,
  turn,
  type Art,
  type Point,
} from './svg';

/** Puts a spot on the pitch, each measure running from 0 to 1, on the picture. */
type View = (along: number, across: number) => Point;

const turf = ({ shade, darkness }: Setting, stripe: number): string =>
  mix(stripe % 2 ? '#2f9e4f' : '#48b85a', shade, darkness * 0.35);

function field(setting: Setting, view: View): Art {
  const area = (from: number, to: number, inset: number): string =>
    `${through(view(from, inset), view(to, inset), view(to, 1 - inset), view(from, 1 - inset))}z`;
  const circle = repeat(49, (i) =>
    view(0.5 + 0.095 * Math.cos((i * Math.PI) / 24), 0.5 + 0.16 * Math.sin((i * Math.PI) / 24)),
  );
  const markings = [
    area(0, 0.5, 0),
    area(0.5, 1, 0),
    area(0, 0.16, 0.22),
    area(0.84, 1, 0.22),
    area(0, 0.06, 0.36),
    area(0.94, 1, 0.36),
    through(...circle),
  ];
  return [
    shape(area(-0.05, 1.05, -0.06), setting.lit('#237c47')),
    repeat(12, (i) => shape(area(i / 12, (i + 1) / 12, 0), turf(setting, i))),
    line(markings.join(''), '#f2fff0', 4),
  ];
}

const BALL: Art = [
  faint(0.3, oval(10, 48, 58, 11, '#0b2c22')),
  dot(0, 0, 50, '#d3dae8'),
  dot(-4, -4, 44, '#ffffff'),
  shape('M0-18L17-6 11 15h-22L-17-6z', '#25253c'),
  repeat(5, (i) =>
    turn(i * 72, [
      line('M0-18v-16M14-42l21 16', '#25253c', 1.5),
      shape('M0-33l-15-9 3-7q12-3 24 0l3 7z', '#25253c'),
    ]),
  ),
];

const FLOODLIGHT: Art = [
  shape('M-40-330h80L520 160H-60z', 'url(#beam)'),
  line('M0 0v-320', '#39405c', 8),
  dot(0, -335, 150, 'url(#glow)'),
  box(-46, -360, 92, 50, '#39405c', 6),
  repeat(8, (i) => bulb((i % 4) * 22 - 33, i < 4 ? -346 : -324)),
];

const GOALPOSTS: Art = [
  faint(0.18, shape('M-300 0v-240h600V0l-50-44h-500z', '#10243a')),
  faint(0.6, [
    repeat(26, (i) => line(`M${i * 24 - 300}-240L${i * 20 - 250}-214V-44`, IVORY, 1.5)),
    repeat(11, (i) => line(`M-300 ${-i * 24}L-250 ${-44 - i * 17}h500L300 ${-i * 24}`, IVORY, 1.5)),
  ]),
  line('M-300 0v-240h600V0', '#ffffff', 13),
];

const grounds = (setting: Setting): Art => [
  outdoors(setting, 'grass'),
  bothSides(place(50, 470, 0.62, palm(setting))),
  faint(0.3, [
    repeat(21, (i) => line(`M${i * 60} 470v-90`, setting.deep, 2.5)),
    line('M0 380h1200M0 412h1200', setting.deep, 1.5),
  ]),
  repeat(10, (i) => box(i * 120, 444, 120, 28, setting.lit(i % 2 ? setting.pale : setting.accent))),
];

export function pitch(setting: Setting): Art {
  const fromTouchline: View = (along, across) => {
    const nearness = 1 / (1.9 - across * 0.9);
    return [600 + (along - 0.5) * 1400 * nearness, 30 + 730 * nearness];
  };
  const sideGoal = through(fromTouchline(0, 0.38), [151, 428], [78, 486], fromTouchline(0, 0.62));
  const sideOn = [
    field(setting, fromTouchline),
    bothSides([
      faint(0.35, shape(`${sideGoal}h-50l20-80 76-62h27z`, IVORY)),
      line(sideGoal, '#ffffff', 6),
    ]),
  ];
  const endOn = [
    field(setting, (along, across) => fromTouchline(across, along * 1.15)),
    place(600, 414, 0.38, GOALPOSTS),
  ];
  return [
    box(0, 400, 1200, 400, setting.lit('#22804a')),
    place(0, -90, 1, grounds(setting)),
    cycle([endOn, sideOn], setting.variant),
    bothSides(place(cycle([220, 300, 160], setting.variant), 392, 0.78, FLOODLIGHT)),
    place(480 + scatter(setting.variant, 2) * 260, 660, 0.8, BALL),
  ];
}

export function pitchAbove(setting: Setting): Art {
  const { lit, accent, pale, deep, variant } = setting;
  const overhead: View = (along, across) => [(along - 0.5) * 860, (across - 0.5) * 510];
  return [
    box(0, 0, 1200, 800, 'url(#paving)'),
    place(
      600,
      400,
      1,
      turn(cycle([-9, 0, 12], variant), [
        box(-520, -325, 1040, 650, lit(mix(accent, deep, 0.35)), 70),
        field(setting, overhead),
        repeat(60, (i) =>
          box((i % 30) * 24 - 358, i < 30 ? -356 : -382, 19, 19, i % 5 ? lit(accent) : pale, 5),
        ),
        repeat(9, (i) => place(i * 150 - 600, 420, 1, shrub(setting))),
        [0, 180].map((angle) =>
          turn(angle, [
            faint(0.4, box(430, -48, 32, 96, IVORY)),
            line('M430-48h32v96h-32', '#ffffff', 4),
            [-290, 290].map((y) => [dot(470, y, 170, 'url(#glow)'), bulb(470, y)]),
          ]),
        ),
        repeat(12, (i) =>
          place(...overhead(0.06 + i * 0.08, 0.12 + scatter(i, variant) * 0.76), 1, [
            faint(0.25, line('M0 0l24 20', '#0b2c22', 15)),
            oval(0, 0, 10, 17, i % 2 ? IVORY : accent),
            dot(0, 0, 7, '#33231f'),
          ]),
        ),
        place(40, 30, 0.17, BALL),
      ]),
    ),
  ];
}

export const goal = (setting: Setting): Art => [
  grounds(setting),
  repeat(8, (i) => box(0, 472 + i * i * 4 + i * 12, 1200, 80, turf(setting, i))),
  line('M0 570h1200M190 570L70 660h1060l-120-90', '#f2fff0', 6),
  bothSides(place(150, 470, 0.95, FLOODLIGHT)),
  place(600, 570, 1.15, GOALPOSTS),
  place(cycle([460, 740, 600], setting.variant), 650, 1.55, BALL),
];
