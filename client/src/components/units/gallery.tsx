import { leftToRight } from '@chalet/core/language';
import type { Unit } from '@chalet/core/wire/units';
import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Photo } from '../photos/photo';
import { ViewablePhoto } from '../photos/viewable-photo';
import { Text } from '../ui/text';
import { UnitPhoto } from './unit-photo';

/** A thumbnail is sharp up to this width, at a fraction of the full photo's weight. */
const WIDEST_FOR_THUMBNAIL = 420;

export function Gallery({ unit: { photos, category } }: { unit: Unit }): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [furthestSeen, setFurthestSeen] = useState(0);
  if (photos.length === 0)
    return <UnitPhoto url={null} category={category} className="h-36 rounded-xl" />;

  return (
    <ScrollView
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      className="aspect-[3/2] max-h-96 w-full grow-0 rounded-xl bg-muted"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setFrame({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent: { contentOffset } }) => {
        const page = Math.ceil(Math.abs(contentOffset.x) / frame.width);
        if (page > furthestSeen) setFurthestSeen(page);
      }}
      scrollEventThrottle={100}
    >
      {photos.map((url, index) => (
        <View key={url} style={frame}>
          {/* A browser has six connections, and photos out of sight would take them all. */}
          {(Platform.OS !== 'web' || index <= furthestSeen + 1) && (
            <ViewablePhoto isPublic thumbnail url={url} among={photos} className="flex-1" />
          )}
          {frame.width > WIDEST_FOR_THUMBNAIL && index <= furthestSeen && (
            <Photo
              isPublic
              url={url}
              className="pointer-events-none absolute inset-0 bg-transparent"
            />
          )}
          {photos.length > 1 && (
            <View
              aria-hidden
              className="pointer-events-none absolute bottom-3 end-3 rounded-full bg-black/70 px-2.5 py-0.5"
            >
              <Text variant="caption" className="font-semibold text-inverse">
                {leftToRight(`${index + 1} / ${photos.length}`)}
              </Text>
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}
