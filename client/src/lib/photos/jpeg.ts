import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, uploadSize } from './upload-size';

export interface Jpeg {
  bytes: number;
  /** What `FormData` takes as a file on this platform. */
  part: Blob;
}

/** The manipulator turns a photo upright as it loads it, and reads HEIC, which the server cannot. */
export async function shrinkToJpeg(uri: string): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const shrunk = await context.resize(uploadSize(original)).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera photo holds some 50 MB, too much to leave to the garbage collector.
  for (const bitmap of [context, original, shrunk]) bitmap.release();
  // React Native's FormData streams a file from its address; the DOM's types do not know that.
  const part = { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { bytes: new File(saved.uri).size, part };
}
