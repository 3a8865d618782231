import { thumbnailOf } from '@chalet/core/wire/photos';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { API_URL } from '../../config/server-address';
import { cn } from '../../lib/cn';
import { useOnline, useToken } from '../../store/hooks';
import { Icon } from '../ui/icon';

export interface PhotoProps extends Pick<ViewProps, 'className' | 'style'> {
  /** With none, a quiet placeholder is drawn. */
  url: string | null | undefined;
  /** Leave it out where the photo only decorates what stands beside it. */
  label?: string;
  thumbnail?: boolean;
  /** An active unit's photo: fetched with no session, and kept on disk. */
  isPublic?: boolean;
  fit?: 'cover' | 'contain';
}

/** One of our server's photos. It fills the size that its class gives it. */
export function Photo({
  url,
  label,
  thumbnail,
  isPublic,
  fit = 'cover',
  className,
  style,
}: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const token = useToken();
  // On the web, expo-image fetches again whenever it is handed a new source object.
  const source = useMemo(
    () => ({
      uri: url ? API_URL + (thumbnail ? thumbnailOf(url) : url) : undefined,
      headers: isPublic ? undefined : { Authorization: `Bearer ${token}` },
    }),
    [url, thumbnail, isPublic, token],
  );
  // A photo that failed gets another try when the connection changes.
  const attempt = `${source.uri} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return (
    <View
      className={cn('items-center justify-center overflow-hidden bg-muted', className)}
      style={style}
    >
      {url && attempt !== failedAttempt ? (
        <Image
          source={source}
          accessibilityLabel={label ?? ''}
          accessible={Boolean(label)}
          contentFit={fit}
          cachePolicy={isPublic ? 'memory-disk' : 'memory'}
          draggable={false}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View role="img" aria-label={t('photos.unavailable')} aria-hidden={!label}>
          <Icon as={ImageOff} size={24} color="quiet" />
        </View>
      )}
    </View>
  );
}
