import type { OwnerProfile } from '@chalet/core/wire/owners';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../ui/avatar';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { Rating } from './stars';

/** An owner group's name and standing. Children sit at the end of the row. */
export function OwnerSummary({
  owner,
  children,
}: PropsWithChildren<{ owner: OwnerProfile }>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar large name={owner.legalName} />
      <View className="flex-1 gap-1">
        <Text className="font-bold">{owner.legalName || t('common.deletedAccount')}</Text>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          {owner.verified && (
            <Pill tone="success" icon={BadgeCheck} label={t('units.owner.verified')} />
          )}
          <Rating average={owner.rating} count={owner.ratingCount} />
        </View>
      </View>
      {children}
    </View>
  );
}
