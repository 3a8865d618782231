import { IVORY, type Setting } from './setting';
import {
  cycle,
  dot,
  faint,
  line,
  mirror,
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

const LEAFLETS = repeat(13, (i) => {
  const along = (i + 1) / 14;
  const length = 16 + 24 * Math.sin(along * Math.PI);
  return `M${along * 150 - 8} ${along * (along * 110 - 90)}l22 ${length}l-7 ${-length}l14 ${along * 22 - length * 0.7}z`;
}).join('');

/** Plants and furniture stand on the origin. */
export function palm({ lit, shade }: Setting): Art {
  const fronds = (colour: string, angles: number[]): Art =>
    angles.map((angle) =>
      turn(angle, [shape(LEAFLETS, lit(colour)), line('M0 0Q75-45 150 20', lit(colour), 4)]),
    );
  return [
    faint(0.18, oval(10, 0, 64, 9, shade)),
    shape('M-16 0Q-16-180 12-330h17Q8-180 16 0z', lit('#8a5a3a')),
    repeat(14, (i) =>
      line(`M${i * i * 0.125 - 12} ${-14 - i * 22}l9 5l${14 - i * 0.6}-4`, lit('#64402c'), 3),
    ),
    place(20, -330, 1, [
      fronds('#1c6846', [-42, 8, 52]),
      mirror(0, fronds('#1c6846', [-62, -12, 46])),
      oval(-13, 24, 11, 19, lit('#e8962e')),
      oval(14, 26, 10, 17, lit('#d67a24')),
      fronds('#3a9a55', [-66, -16, 28]),
      mirror(0, fronds('#3a9a55', [-36, 16])),
    ]),
  ];
}

export const shrub = ({ lit, accent }: Setting): Art => [
  oval(-38, -22, 40, 26, lit('#1f6b48')),
  oval(40, -22, 42, 26, lit('#27794b')),
  oval(0, -36, 46, 40, lit('#358f52')),
  repeat(22, (i) =>
    dot(
      scatter(i, 1) * 116 - 58,
      -10 - scatter(i, 2) * 48,
      3 + (i % 3),
      mix(accent, IVORY, (i % 3) * 0.25),
    ),
  ),
];

const POSY: Point[] = [
  [-25, -8],
  [2, -25],
  [26, -6],
  [16, 20],
  [-14, 20],
  [0, 0],
];
const PETAL_FOLDS = POSY.map((rose) => `${through(rose)}q5-2 3 4q-9 2-8-6q6-8 13-1`).join('');
const LEAVES =
  'M-54-8Q0-26 54 8Q0 26-54-8M-20-50Q26-8 20 50Q-26 8-20-50M36-42Q20 20-36 42Q-20-20 36-42';

export function flowers({ accent, pale }: Setting, seed: number): Art {
  const petals = [IVORY, mix(accent, IVORY, 0.2), pale, mix(accent, IVORY, 0.55)] as const;
  return turn(seed * 40, [
    shape(LEAVES, '#4f8560'),
    POSY.map((rose, i) => dot(...rose, 16, cycle(petals, i + seed))),
    line(PETAL_FOLDS, `${accent}88`, 1.5),
  ]);
}
