import { ungrouped } from '@chalet/core/input/digits';
import { formatWithMask } from 'react-native-mask-input';

const SPELLINGS = [
  { fits: /^\+966\d{0,9}$/, shape: '+### ## ### ####' },
  { fits: /^0[1-9]\d{0,8}$/, shape: '### ### ####' },
  { fits: /^[1-9]\d{0,8}$/, shape: '## ### ####' },
];

/**
 * Groups a number's digits as it is typed or pasted. A mask drops what does not fit it, which
 * could turn one number into another, so anything else is left whole for `parsePhone` to judge.
 */
export function maskPhone(typed: string): string {
  const text = ungrouped(typed);
  const shape = SPELLINGS.find(({ fits }) => fits.test(text))?.shape;
  if (!shape) return text;
  return formatWithMask({ text, mask: [...shape].map((slot) => (slot === '#' ? /\d/ : slot)) })
    .masked;
}
