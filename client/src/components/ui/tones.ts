import type { ColorToken } from '../../config/branding';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'info';

/** A tinted fill, and the ink that reads on it. */
export const TONES: Record<Tone, { fill: string; text: string; ink: ColorToken }> = {
  neutral: { fill: 'bg-muted', text: 'text-quiet', ink: 'quiet' },
  primary: { fill: 'bg-primary-tint', text: 'text-link', ink: 'link' },
  success: { fill: 'bg-success-tint', text: 'text-success', ink: 'success' },
  warning: { fill: 'bg-warning-tint', text: 'text-warning', ink: 'warning' },
  danger: { fill: 'bg-danger-tint', text: 'text-danger', ink: 'danger' },
  info: { fill: 'bg-info-tint', text: 'text-info', ink: 'info' },
};
