import type { Role } from '@chalet/core/wire/accounts';

export const FONTS = {
  normal: 'Cairo_400Regular',
  semibold: 'Cairo_600SemiBold',
  bold: 'Cairo_700Bold',
};

/** From this width on, tabs become a side bar and lists become grids. */
export const WIDE_FROM = 1024;

export const CARD_SHADOW = '0 1px 2px rgba(15, 23, 42, 0.05), 0 4px 14px rgba(15, 23, 42, 0.05)';

const customer = {
  page: '#F8F5FE',
  card: '#FFFFFF',
  /** A quiet fill: skeletons, other people's messages. */
  muted: '#F1F2F5',
  border: '#E5E7EB',
  /** The outline of a control, stronger than a card's. */
  outline: '#C3C8D1',
  foreground: '#030711',
  quiet: '#5B6270',
  primary: '#7C3BED',
  /** Text on a solid primary fill or on the gradient. */
  inverse: '#FFFFFF',
  /** The primary colour where it is text or an icon. */
  link: '#6D28D9',
  secondary: '#D6155A',
  accent: '#FAC814',
  success: '#166534',
  warning: '#854D0E',
  danger: '#B91C1C',
  info: '#1D4ED8',
  'primary-tint': '#EFE7FD',
  'success-tint': '#DCFCE7',
  'warning-tint': '#FEF6C9',
  'danger-tint': '#FEE7E7',
  'info-tint': '#DFEBFE',
};

/** Each token is also a Tailwind colour: `bg-card`, `text-quiet`, `border-primary/30`. */
export type Theme = typeof customer;
export type ColorToken = keyof Theme;

const owner: Theme = {
  ...customer,
  page: '#FAFAF9',
  muted: '#F3F1EE',
  primary: '#8B4513',
  link: '#8B4513',
  secondary: '#D4AF37',
  accent: '#D4AF37',
  'primary-tint': '#F6ECDC',
};

const agent: Theme = {
  page: '#0F172A',
  card: '#1E293B',
  muted: '#2A374C',
  border: '#334155',
  outline: '#52627A',
  foreground: '#F1F5F9',
  quiet: '#A8B5C7',
  primary: '#5B5EEB',
  inverse: '#FFFFFF',
  link: '#A5B4FC',
  secondary: '#818CF8',
  accent: '#F59E0B',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#FB9090',
  info: '#93C5FD',
  'primary-tint': '#2C355F',
  'success-tint': '#1B4649',
  'warning-tint': '#494031',
  'danger-tint': '#482E3D',
  'info-tint': '#243B60',
};

export const THEMES: Record<Role, Theme> = { customer, owner, agent };
