import type { City } from '@chalet/core/cities';
import { leftToRight } from '@chalet/core/language';
import Pin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { IconTile } from '../ui/icon';
import { Captioned } from '../ui/rows';

export interface PlaceProps {
  city: City;
  lat: number;
  lng: number;
  /** Where there is a map, lets a tap or a drag move the pin. */
  onMove?: (point: { lat: number; lng: number }) => void;
}

/** The city and coordinates, which stand in for a map. */
export function Place({ city, lat, lng }: PlaceProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-lg border border-border p-3">
      <IconTile icon={Pin} />
      <Captioned
        label={useFormat().city(city)}
        hint={leftToRight(`${lat.toFixed(4)}, ${lng.toFixed(4)}`)}
      />
    </View>
  );
}
