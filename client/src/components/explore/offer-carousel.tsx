import type { UnitSummary } from '@chalet/core/wire/units';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { Money } from '../ui/money';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { UnitPhoto } from '../units/unit-photo';
import { OfferBadge } from '../units/unit-price';

/** Dark enough under the words for white to read on any photo. */
const SHADE = ['#14082E00', '#14082EB8', '#14082EE6'] as const;

function OfferCard({ unit }: { unit: UnitSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Touchable
      className="min-h-48 w-[280px] justify-between overflow-hidden rounded-xl bg-foreground p-3"
      onPress={() => navigation.navigate('Search', { hasOffer: true, q: unit.name })}
    >
      <UnitPhoto
        isPublic
        url={unit.photos[0]}
        category={unit.category}
        className="absolute inset-0"
      />
      <LinearGradient colors={SHADE} locations={[0.4, 0.7, 1]} style={StyleSheet.absoluteFill} />
      <OfferBadge percent={unit.percentOff} className="self-start" />
      <View>
        <View className="flex-row items-baseline gap-2">
          <Text numberOfLines={1} className="flex-1 font-bold text-inverse">
            {unit.name}
          </Text>
          <Money
            aria-hidden
            amount={unit.basePrice}
            variant="caption"
            className="text-inverse line-through"
          />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="small" className="grow text-inverse">
            {format.city(unit.city)}
          </Text>
          <Money amount={unit.priceFrom} className="font-bold text-accent" />
          <Text variant="caption" className="text-inverse">
            {t(`units.per.${unit.priceUnit}`)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function OfferCarousel({ units }: { units: UnitSummary[] }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-3 px-4"
    >
      {units.map((unit) => (
        <OfferCard key={unit.id} unit={unit} />
      ))}
    </ScrollView>
  );
}
