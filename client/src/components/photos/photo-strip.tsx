import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TILE, ViewablePhoto } from './viewable-photo';

export function PhotoStrip({
  urls,
  isPublic,
}: {
  urls: string[];
  isPublic?: boolean;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url) => (
        <ViewablePhoto
          key={url}
          thumbnail
          url={url}
          among={urls}
          isPublic={isPublic}
          className={TILE}
        />
      ))}
    </View>
  );
}
