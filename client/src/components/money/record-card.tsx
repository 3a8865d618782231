import { isolate, leftToRight } from '@chalet/core/language';
import type { WalletEntry } from '@chalet/core/wire/wallet';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { Text } from '../ui/text';
import type { Tone } from '../ui/tones';

export interface Look {
  icon: LucideIcon;
  tone: Tone;
}

interface RecordCardProps extends PropsWithChildren {
  look: Look;
  about: Pick<WalletEntry, 'unitName' | 'bookingReference'>;
  when: string;
  onPress?: () => void;
}

/** A row of the wallet or the log: what happened, to which booking, and when. */
export function RecordCard({
  look,
  about,
  when,
  onPress,
  children,
}: RecordCardProps): ReactElement {
  const { unitName, bookingReference } = about;
  return (
    <Card onPress={onPress} className="flex-row p-3">
      <IconTile {...look} />
      <View className="flex-1 gap-0.5">
        {children}
        {unitName && (
          <Text variant="caption" numberOfLines={1} className="font-semibold">
            {isolate(unitName)}
          </Text>
        )}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{when}</Text>
          {bookingReference && (
            <Text variant="caption" className="font-semibold text-link">
              {leftToRight(bookingReference)}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}
