import type { Jpeg } from './jpeg';
import { JPEG_QUALITY, uploadSize } from './upload-size';

/** The manipulator's web build resamples in JavaScript, which freezes the page on a camera photo. */
export async function shrinkToJpeg(uri: string): Promise<Jpeg> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = uploadSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas to draw on.');
  // JPEG has no transparency, and would show it as black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  const part = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: part.size, part };
}
