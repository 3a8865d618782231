import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TILE, ViewablePhoto } from './viewable-photo';

export function PhotoStrip({ urls }: { urls: string[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url) => (
        <ViewablePhoto key={url} thumbnail url={url} among={urls} className={TILE} />
      ))}
    </View>
  );
}
