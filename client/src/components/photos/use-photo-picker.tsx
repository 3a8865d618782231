import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { pickPhotos, type PhotoSource } from '../../lib/photos/pick';
import { Dialog } from '../ui/dialog';
import { Notice } from '../ui/notice';
import { LinkRow } from '../ui/rows';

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
  const [stage, setStage] = useState<'closed' | 'asking' | 'denied'>('closed');

  // The sheet stays up meanwhile: iOS drops a picker that is presented from a closing modal.
  async function pickFrom(source: PhotoSource): Promise<void> {
    // A picker throws where the phone has no camera, or a policy forbids it.
    const picked = await pickPhotos(source, limit).catch(() => 'denied' as const);
    if (picked === 'denied') return setStage('denied');
    setStage('closed');
    onPicked(picked);
  }

  return {
    open: () => setStage('asking'),
    dialog: (
      <Dialog open={stage !== 'closed'} title={t('photos.add')} onClose={() => setStage('closed')}>
        {stage === 'denied' && (
          <Notice tone="warning" title={t('photos.denied.title')} text={t('photos.denied.text')} />
        )}
        {SOURCES.map(({ source, icon }) => (
          <LinkRow
            key={source}
            icon={icon}
            label={t(`photos.sources.${source}`)}
            onPress={() => pickFrom(source)}
          />
        ))}
        {stage === 'denied' && (
          <LinkRow
            icon={Settings}
            tone="neutral"
            label={t('photos.denied.settings')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </Dialog>
    ),
  };
}
