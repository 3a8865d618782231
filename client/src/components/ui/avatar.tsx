import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Text } from './text';

// Most firms' names, and many people's, would otherwise share one initial.
const ARABIC_PREFIXES = /^((مؤسسة|مجموعة|شركة)\s+)?(ال)?/;

export function Avatar({ name, large }: { name: string | null; large?: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center rounded-full bg-primary',
        large ? 'h-14 w-14' : 'h-10 w-10',
      )}
    >
      <Text variant={large ? 'title' : 'strong'} allowFontScaling={false} className="text-inverse">
        {name?.replace(ARABIC_PREFIXES, '').match(/\p{L}/u)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}
