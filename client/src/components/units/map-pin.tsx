import Constants from 'expo-constants';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import { useTheme } from '../../lib/use-theme';
import { Place, type PlaceProps } from './place';

const NEIGHBOURHOOD = { latitudeDelta: 0.04, longitudeDelta: 0.04 };

function PinOnMap({ lat: latitude, lng: longitude, onMove }: PlaceProps): ReactElement {
  const { t } = useTranslation();
  const { primary } = useTheme();
  const map = useRef<MapView>(null);
  const movable = onMove !== undefined;

  useEffect(() => {
    map.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  function move({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View className="h-48 overflow-hidden rounded-lg">
      <MapView
        ref={map}
        accessibilityLabel={t('units.map')}
        style={StyleSheet.absoluteFill}
        initialRegion={{ latitude, longitude, ...NEIGHBOURHOOD }}
        userInterfaceStyle="light"
        scrollEnabled={movable}
        toolbarEnabled={false}
        onPress={move}
      >
        <Marker
          coordinate={{ latitude, longitude }}
          pinColor={primary}
          draggable={movable}
          onDragEnd={move}
        />
      </MapView>
    </View>
  );
}

export function MapPin(place: PlaceProps): ReactElement {
  // Google Maps crashes an Android build that was made with no key. Apple's needs none.
  const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapKey === true;
  return hasMap ? <PinOnMap {...place} /> : <Place {...place} />;
}
