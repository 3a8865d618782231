import type { Category } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Photo, type PhotoProps } from '../photos/photo';
import { Icon } from '../ui/icon';
import { CATEGORY_ICONS } from './icons';

/** A unit's thumbnail, or the sign of its category when it has no photo. */
export function UnitPhoto({
  category,
  ...photo
}: PhotoProps & { category: Category }): ReactElement {
  if (photo.url) return <Photo thumbnail {...photo} />;
  return (
    <View className={cn('items-center justify-center bg-primary-tint', photo.className)}>
      <Icon as={CATEGORY_ICONS[category]} size={36} color="link" className="opacity-60" />
    </View>
  );
}
