import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { pickPhotos, type PhotoSource } from '../../lib/photos/pick';
import type { SheetAction } from '../ui/action-sheet';
import { useActionSheet } from '../ui/use-action-sheet';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
  { source: 'files', icon: FolderOpen },
] as const;

export interface PhotoPicker {
  open(): void;
  /** Asks where the photo comes from. The caller draws it. */
  dialog: ReactElement | null;
}

export function usePhotoPicker(limit: number, onPicked: (uris: string[]) => void): PhotoPicker {
  const { t } = useTranslation();
  const { show, dialog } = useActionSheet();

  function ask(trouble?: 'denied' | 'failed'): void {
    const actions: SheetAction[] = SOURCES.map(({ source, icon }) => ({
      icon,
      label: t(`photos.sources.${source}`),
      onPress: () => pickFrom(source),
    }));
    if (trouble) {
      actions.push({
        icon: Settings,
        label: t('photos.settings'),
        onPress: () => Linking.openSettings(),
      });
    }
    show({ title: t('photos.add'), warning: trouble && t(`photos.${trouble}`), actions });
  }

  async function pickFrom(source: PhotoSource): Promise<void> {
    // A picker throws where there is no camera, a policy forbids it, or the photo cannot be read.
    const picked = await pickPhotos(source, limit).catch(() => 'failed' as const);
    if (Array.isArray(picked)) onPicked(picked);
    else ask(picked);
  }

  return { open: () => ask(), dialog };
}
