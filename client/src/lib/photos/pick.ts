import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library' | 'files';

type Picker = (limit: number) => Promise<{ assets: { uri: string }[] | null }>;

const PICKERS: Record<PhotoSource, Picker> = {
  camera: () => launchCameraAsync({ mediaTypes: ['images'] }),
  // The system's own picker hands over only what is chosen, so it needs no permission.
  library: (limit) =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    }),
  files: (limit) => getDocumentAsync({ type: 'image/*', multiple: limit > 1, base64: false }),
};

/** The chosen photos' local addresses, none if the person backed out. Files may exceed `limit`. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<string[] | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await PICKERS[source](limit);
  return assets?.map((asset) => asset.uri) ?? [];
}
