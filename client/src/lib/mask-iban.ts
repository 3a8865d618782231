import { ungrouped } from '@chalet/core/input/digits';
import { formatWithMask } from 'react-native-mask-input';

/**
 * Groups an IBAN in fours, and adds the SA before one typed as digits only. It drops nothing, so
 * that one which is too long is refused and not cut to fit.
 */
export function maskIban(typed: string): string {
  const text = ungrouped(typed).toUpperCase().replace(/^\d/, 'SA$&');
  const mask = [...text].flatMap((_, index) => (index > 0 && index % 4 === 0 ? [' ', /./] : /./));
  return formatWithMask({ text, mask }).masked;
}
