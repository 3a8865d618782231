import type { Offer } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Text } from '../ui/text';
import { OfferBadge } from './unit-price';

export function OfferRow({ offer }: { offer: Offer }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <OfferBadge percent={offer.percentOff} />
      <Text variant="small" className="flex-1">
        {useFormat().dayRange(offer.startsOn, offer.endsOn)}
      </Text>
    </View>
  );
}
