import type { Config } from 'tailwindcss';
import { FONTS, THEMES } from './src/config/branding';

const tokens = Object.keys(THEMES.customer).map((token) => [
  token,
  `rgb(var(--${token}) / <alpha-value>)`,
]);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no ES module types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A phone loads each weight as a family of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONTS,
    // Cairo's tall Arabic letters are clipped at Tailwind's own line heights.
    fontSize: {
      xs: ['12px', '20px'],
      sm: ['14px', '23px'],
      base: ['16px', '26px'],
      lg: ['18px', '30px'],
      xl: ['20px', '33px'],
      '2xl': ['24px', '39px'],
      '3xl': ['30px', '48px'],
      '4xl': ['36px', '58px'],
    },
    extend: { colors: Object.fromEntries(tokens) },
  },
} satisfies Config;
