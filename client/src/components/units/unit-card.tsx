import type { UnitSummary } from '@chalet/core/wire/units';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useAppNavigation, type ScreenParams } from '../../navigation/routes';
import { Card } from '../ui/card';
import { Fact } from '../ui/rows';
import { Skeleton } from '../ui/states';
import { Text } from '../ui/text';
import { Rating } from './stars';
import { UnitPhoto } from './unit-photo';
import { OfferBadge, UnitPrice } from './unit-price';

/** `from` and `to` are the dates searched for, which follow the customer to the Schedule. */
type UnitCardProps = { unit: UnitSummary } & Omit<ScreenParams['UnitDetail'], 'unitId'>;

export const UnitCard = memo(function UnitCard({ unit, ...dates }: UnitCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Card
      className="grow gap-0 overflow-hidden p-0"
      onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id, ...dates })}
    >
      <UnitPhoto
        isPublic
        url={unit.photos[0]}
        category={unit.category}
        className="aspect-[2/1] w-full"
      />
      <View className="grow gap-1 px-4 py-3">
        <Text numberOfLines={2} className="font-bold">
          {unit.name}
        </Text>
        <View className="grow flex-row flex-wrap gap-x-4">
          <Fact icon={MapPin} label={format.city(unit.city)} />
          <Fact icon={Users} label={t(`units.holds.${unit.priceUnit}`, { count: unit.capacity })} />
          <Fact icon={Ruler} label={t('units.squareMetres', { area: unit.areaM2 })} />
        </View>
        <View className="flex-row items-center justify-between gap-2">
          <UnitPrice unit={unit} />
          <Rating average={unit.ratingAvg} count={unit.ratingCount} />
        </View>
      </View>
      <OfferBadge percent={unit.percentOff} className="absolute start-3 top-3" />
    </Card>
  );
});

export function UnitCardSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton className="h-44" />
      <Skeleton className="h-4 w-3/5" />
      <Skeleton className="h-3 w-4/5" />
      <Skeleton className="h-5 w-2/5" />
    </Card>
  );
}
