import { IVORY, LAMPLIGHT, type Backdrop, type Setting } from './setting';
import { box, dot, faint, line, place, repeat, scatter, shape, type Art } from './svg';

function sky({ darkness, sunY, variant }: Setting): Art {
  const sunX = 800 + scatter(variant, 3) * 170;
  const night = [
    repeat(70, (i) => dot(scatter(i, 4) * 1200, scatter(i, 5) * 340, 0.8 + (i % 3) * 0.6, IVORY)),
    shape(`M${sunX} ${sunY - 42}a42 42 0 1 0 38 58a36 36 0 0 1-38-58`, IVORY),
  ];
  const day = [
    dot(sunX, sunY, 230, 'url(#glow)'),
    dot(sunX, sunY, 26 + sunY / 8, '#fff5d2'),
    faint(
      0.4,
      repeat(4, (i) =>
        place(
          i * 310 + scatter(i, variant) * 120,
          90 + scatter(variant, i) * 130,
          0.7 + (i % 2) * 0.4,
          shape('M0 0q8-22 44-18q18-36 62-22q22 6 30 22q46-6 62 18z', IVORY),
        ),
      ),
    ),
    repeat(3, (i) =>
      line(`M${560 + i * 44} ${130 + (i % 2) * 22}q9-8 16 2q7-10 16-4`, '#54446a', 2.5),
    ),
  ];
  return [box(0, 0, 1200, 480, 'url(#sky)'), darkness > 0.4 ? night : day];
}

const skyline = ({ far }: Setting): Art => [
  repeat(22, (i) => box(i * 56, 290 + scatter(i, 6) * 100, 50, 200, far('#5c6ca8', 0.6))),
  shape(
    'M770 480Q772 260 790 140Q800 250 815 250T840 140Q858 260 860 480zM790 140h50v8h-50z',
    far('#44559a', 0.2),
  ),
  shape('M950 480l40-330 40 330z', far('#44559a', 0.25)),
  dot(990, 240, 15, far('#ffd277', 0.1)),
  repeat(15, (i) =>
    place(i * 82, 350 + scatter(i, 7) * 70, 1, [
      box(0, 0, 66, 140, far('#3d4a88', 0.25)),
      repeat(16, (pane) =>
        scatter(pane, i) > 0.5
          ? box(9 + (pane % 4) * 14, 12 + Math.floor(pane / 4) * 18, 6, 8, LAMPLIGHT)
          : [],
      ),
    ]),
  ),
];

const sea = ({ far }: Setting): Art => [
  shape('M0 352l90-50 70 22 90-40 180 68z', far('#9a7f9a', 0.6)),
  box(0, 350, 1200, 130, far('#0f7fc0', 0.2)),
  shape('M0 410q300-24 600 0t600-8v80H0z', far('#1fc4cc', 0.15)),
  faint(
    0.5,
    repeat(40, (i) => box(scatter(i, 8) * 1200, 358 + scatter(i, 9) * 100, 46, 2.5, IVORY)),
  ),
  place(850, 378, 1, [
    shape('M-56-14H62L40 6h-82z', far('#5e3826', 0)),
    shape('M-50-22L34-128Q54-70 38-22z', far(IVORY, 0)),
  ]),
];

const mountains = ({ far }: Setting): Art => [
  shape(
    'M0 290l130-90 110 70 150-110 170 130 150-70 110 60 220-120 160 110v210H0z',
    far('#56709c', 0.58),
  ),
  shape('M390 160l-20 110 80 110 110-90zM1040 160l-30 110 80 110 110-110z', far('#3c5288', 0.5)),
  shape('M0 330l90-40 190 80 190-80 170 70 190-64 170 60 200-70v194H0z', far('#2f7470', 0.33)),
  shape('M0 380q200-50 480 50q380-110 720-50v100H0z', far('#3d8c54', 0.1)),
  repeat(4, (i) =>
    line(`M0 ${398 + i * 18}q200-44 480 44q380-100 720-44`, far('#a5cf72', 0.15), 3),
  ),
  repeat(4, (i) =>
    place(800 + i * 44, 378 - (i % 2) * 8, 1, [
      shape('M-18 0l4-58h28l4 58z', far('#9a6f54', 0.1)),
      box(-15, -62, 30, 6, far(IVORY, 0)),
      box(-4, -44, 8, 10, LAMPLIGHT),
    ]),
  ),
];

const rocks = ({ far }: Setting): Art => [
  shape(
    'M0 480V300l120-10 30 70 190 10 20-100 130-10 40 100 130 10 20-50 400 20 20-70h100v210z',
    far('#c97a56', 0.55),
  ),
  shape('M0 480V230q60-50 130-20l24 60q60-30 100 10l46 200z', far('#bd6740', 0.12)),
  shape(
    'M730 480q4-170 40-232q50-56 140-38q120-10 150 70l34 200H864q8-170-40-176q-40 20-40 176z',
    far('#cf7545', 0.08),
  ),
  shape(
    'M960 212q76 6 100 68l34 200H980q24-150-20-268M130 210l24 60 26 210h-70z',
    far('#9c4b34', 0.1),
  ),
  faint(
    0.22,
    repeat(5, (i) =>
      line(`M872 ${270 + i * 38}q90-12 ${178 + i * 7} 10M0 ${290 + i * 34}q120-12 250 6`, IVORY, 3),
    ),
  ),
];

const CAMEL =
  'M-30 0l2-36q-8-18 8-24q14-26 30-2q16 14 20-16q4-10 20 0v5H40Q38-40 18-36L22 0h-5L9-34h-26L-25 0z';

const dunes = ({ far }: Setting): Art => [
  shape('M0 350q150-20 260-70q200 90 420 70q220-10 360-60l160 50v140H0z', far('#e8a060', 0.4)),
  shape('M260 280q-30 70 120 130l300-60q-220 20-420-70', far('#bd6c44', 0.35)),
  shape('M0 400q300 10 560-10q240-50 400-28l240 38v80H0z', far('#f0a95a', 0.08)),
  shape('M960 362q-20 50-200 118h440v-80z', far('#cd7a42', 0.08)),
  repeat(3, (i) => place(760 + i * 72, 362 - i, 0.7, shape(CAMEL, far('#5e3426', 0)))),
];

const PALM_OUTLINE = `M-12 0l6-330h12l6 330z${repeat(12, (i) => {
  const angle = 2.6 + i * 0.385;
  const [x, y] = [Math.round(135 * Math.cos(angle)), Math.round(105 * Math.sin(angle))];
  return `M0-330q${x * 0.6} ${y / 2 - 64} ${x} ${y + 14}q${-x * 0.55} ${-y / 2 - 34} ${-x} ${-y - 14}`;
}).join('')}`;

const oasis = ({ far }: Setting): Art => [
  shape('M0 380q300-70 600-20t600-20v140H0z', far('#b98a68', 0.6)),
  [0.55, 0.2].map((distance, row) =>
    repeat(9, (i) =>
      place(
        i * 140 + row * 70,
        478,
        0.34 + scatter(i, row) * 0.22,
        shape(PALM_OUTLINE, far('#27794b', distance)),
      ),
    ),
  ),
];

const LANDS: Record<Backdrop, (setting: Setting) => Art> = {
  skyline,
  sea,
  mountains,
  rocks,
  dunes,
  oasis,
};

/** Sky and land down to the horizon at y = 470, then the ground. */
export const outdoors = (setting: Setting, ground: 'grass' | 'paving'): Art => [
  sky(setting),
  LANDS[setting.backdrop](setting),
  box(0, 470, 1200, 330, `url(#${ground})`),
];
