import type { Setting } from './setting';
import { box, dot, line, repeat, scatter, type Art } from './svg';

/** A bank-transfer slip, with bars for words so that it needs no font. */
export const receipt = ({ deep, pale, variant }: Setting): Art => [
  box(0, 0, 800, 1200, pale),
  box(0, 0, 800, 340, 'url(#velvet)'),
  line('M80 88l36-24 36 24zM92 102v26M116 102v26M140 102v26M80 142h72', '#ffffff', 8),
  box(184, 78, 230, 24, '#ffffff', 12),
  box(184, 118, 140, 14, pale, 7),
  box(60, 200, 680, 930, '#ffffff', 28),
  dot(400, 320, 74, '#d5f5e4'),
  dot(400, 320, 54, '#17a364'),
  line('M375 322l18 18 33-38', '#ffffff', 11),
  box(250, 430, 300, 46, deep, 14),
  box(310, 496, 180, 16, '#c3c8d4', 8),
  repeat(6, (row) => {
    const width = 140 + scatter(row, variant) * 170;
    const y = 590 + row * 68;
    return [
      box(110, y - 26, 580, 2, '#e9ebf0'),
      box(110, y, 100 + scatter(row, 9) * 70, 16, '#c3c8d4', 8),
      box(690 - width, y, width, 18, '#474d63', 9),
    ];
  }),
  repeat(40, (i) => box(200 + i * 10, 1010, 2 + scatter(i, variant) * 6, 70, '#25253c')),
];
