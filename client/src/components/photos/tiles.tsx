import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cn } from '../../lib/cn';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import type { Upload, Uploads } from './use-uploads';
import { TILE, ViewablePhoto } from './viewable-photo';

function Removable({
  onRemove,
  children,
}: PropsWithChildren<{ onRemove: () => void }>): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {children}
      <Touchable
        aria-label={t('photos.remove')}
        onPress={onRemove}
        className="absolute -end-2 -top-2 h-11 w-11 items-end p-0.5"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-card bg-foreground">
          <Icon as={X} size={13} color="card" />
        </View>
      </Touchable>
    </View>
  );
}

function UploadTile({ upload, onRetry }: { upload: Upload; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { uri, problem } = upload;
  const percent = Math.round(upload.progress * 100);

  if (problem) {
    return (
      <Touchable
        aria-label={t('photos.retry')}
        disabled={!problem.canRetry}
        onPress={onRetry}
        className={cn(TILE, 'items-center justify-center border border-danger bg-danger-tint')}
      >
        <Icon as={problem.canRetry ? RotateCw : CircleAlert} size={24} color="danger" />
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cn(TILE, 'overflow-hidden')}
    >
      <Image
        source={uri}
        accessibilityLabel=""
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 justify-center bg-black/50 px-3">
        <View className="h-1.5 overflow-hidden rounded-full bg-white/40">
          <View
            className="h-full min-w-1.5 rounded-full bg-white"
            style={{ width: `${percent}%` }}
          />
        </View>
      </View>
    </View>
  );
}

interface PhotoTilesProps {
  urls: string[];
  uploads: Uploads;
  onRemove: (url: string) => void;
}

/** The attached photos, then those on their way. The caller lays them out. */
export function PhotoTiles({ urls, uploads, onRemove }: PhotoTilesProps): ReactElement {
  return (
    <>
      {urls.map((url) => (
        <Removable key={url} onRemove={() => onRemove(url)}>
          <ViewablePhoto thumbnail url={url} among={urls} className={TILE} />
        </Removable>
      ))}
      {uploads.unfinished.map((upload) => (
        <Removable key={upload.id} onRemove={() => uploads.remove(upload)}>
          <UploadTile upload={upload} onRetry={() => uploads.retry(upload)} />
        </Removable>
      ))}
    </>
  );
}
