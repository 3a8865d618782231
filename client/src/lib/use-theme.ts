import { THEMES, type Theme } from '../config/branding';
import { useRole } from '../store/hooks';

/** The present colours as values, for what a class name cannot reach. */
export function useTheme(): Theme {
  return THEMES[useRole()];
}
