import { pickPhotos } from '../../lib/photos/pick';
import type { PhotoPicker } from './use-photo-picker';

/** A browser's file chooser offers the camera and the library by itself, and needs no permission. */
export function usePhotoPicker(limit: number, onPicked: (uris: string[]) => void): PhotoPicker {
  async function open(): Promise<void> {
    const picked = await pickPhotos('files', limit);
    if (picked !== 'denied') onPicked(picked);
  }

  return { open, dialog: null };
}
