import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, type IconButtonProps } from '../ui/button';
import { Text } from '../ui/text';
import { ThemeScope } from '../ui/theme-scope';
import { Photo } from './photo';
import { useZoom } from './use-zoom';

const ZOOM_STEP = 1.6;

interface PhotoViewerProps {
  urls: string[];
  startAt?: number;
  isPublic?: boolean;
  onClose: () => void;
}

function Control(props: IconButtonProps): ReactElement {
  return <IconButton variant="overlay" className="rounded-full bg-white/20" {...props} />;
}

/** Photos on the whole screen. Mount it only while it shows. */
export function PhotoViewer({
  urls,
  startAt = 0,
  isPublic,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const zoom = useZoom(useWindowDimensions());
  const [index, setIndex] = useState(startAt);
  const several = urls.length > 1;
  const title = several
    ? t('photos.numbered', { number: index + 1, total: urls.length })
    : t('photos.photo');

  function turn(by: number): void {
    zoom.reset();
    setIndex((index + by + urls.length) % urls.length);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ThemeScope>
        <View
          className="flex-1 bg-black"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center justify-between px-4 py-2">
            <Text variant="strong" className="text-inverse">
              {title}
            </Text>
            <Control icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <View
            className="flex-1 overflow-hidden web:touch-none web:select-none"
            {...zoom.gestures}
          >
            <Photo
              key={urls[index]}
              url={urls[index]}
              label={title}
              isPublic={isPublic}
              fit="contain"
              className="flex-1 bg-black"
              style={zoom.style}
            />
          </View>
          <View className="flex-row justify-center gap-4 p-3">
            {several && (
              <Control
                mirrored
                icon={ChevronLeft}
                label={t('photos.previous')}
                onPress={() => turn(-1)}
              />
            )}
            <Control
              icon={ZoomOut}
              label={t('photos.zoomOut')}
              disabled={!zoom.canZoomOut}
              onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
            />
            <Control
              icon={ZoomIn}
              label={t('photos.zoomIn')}
              disabled={!zoom.canZoomIn}
              onPress={() => zoom.zoomBy(ZOOM_STEP)}
            />
            {several && (
              <Control
                mirrored
                icon={ChevronRight}
                label={t('photos.next')}
                onPress={() => turn(1)}
              />
            )}
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
