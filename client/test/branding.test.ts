import { THEMES } from '../src/config/branding';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const STATES = ['success', 'warning', 'danger', 'info'];
const PAIRS = [
  ...['page', 'card', 'muted'].flatMap((fill) =>
    ['foreground', 'quiet', 'link', ...STATES].map((ink) => [ink, fill]),
  ),
  ...STATES.flatMap((state) => [state, 'quiet'].map((ink) => [ink, `${state}-tint`])),
  ['link', 'primary-tint'],
  ['quiet', 'primary-tint'],
  ['inverse', 'primary'],
];

test.each(Object.entries(THEMES))('text in the %s theme has a contrast of 4.5', (_, theme) => {
  expect(PAIRS.filter(([ink, fill]) => contrast(theme[ink], theme[fill]) < 4.5)).toEqual([]);
});
