import { LIMITS } from '@chalet/core/limits';
import sharp, { type JpegOptions } from 'sharp';
import { ApiError, invalid } from '../../errors';
import type { PhotoSize } from './files';

const LONGEST_SIDE: Record<PhotoSize, number> = { full: 2048, thumb: 640 };
const FORMATS = ['jpeg', 'png', 'webp'];
const MOST_WAITING_BYTES = 20 * LIMITS.photoBytes;
const JPEG: Record<PhotoSize, JpegOptions> = {
  // Optimised coding holds the whole image in memory, which costs the process 70 MB for good.
  full: { quality: 82, optimiseCoding: false },
  // Thumbnails come by the dozen over mobile data, so they are worth the slower, tighter encoder.
  thumb: { quality: 70, mozjpeg: true },
};

// No upload is read twice, so libvips's cache would only hold on to memory.
sharp.cache(false);

export function photoNotSaved(): ApiError {
  return new ApiError(503, 'photo_not_saved', {
    en: 'We could not save the photo. Try again in a moment.',
    ar: 'تعذّر حفظ الصورة. أعد المحاولة بعد قليل.',
  });
}

function refuseUnreadable(): never {
  throw invalid('photo', {
    en: 'This file is not a photo that we can read. Use JPEG, PNG or WebP.',
    ar: 'تعذّرت قراءة هذا الملف كصورة. استخدم JPEG أو PNG أو WebP.',
  });
}

function toJpeg(image: Buffer, size: PhotoSize): Promise<Buffer> {
  // Some phone cameras write JPEGs that decode well but with a warning.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG[size])
    .toBuffer();
}

// A small file can take hundreds of megabytes to decode, so uploads take turns.
let lastDecode: Promise<unknown> = Promise.resolve();
let waitingBytes = 0;

function decodeInTurn(upload: Buffer): Promise<Buffer> {
  if (waitingBytes + upload.length > MOST_WAITING_BYTES) throw photoNotSaved();
  waitingBytes += upload.length;
  const decode = lastDecode.then(() => toJpeg(upload, 'full'));
  lastDecode = Promise.allSettled([decode]).then(() => (waitingBytes -= upload.length));
  return decode.catch(refuseUnreadable);
}

/** Upright JPEGs without metadata, which could give away where the photo was taken. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (upload.length === 0) refuseUnreadable();
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(413, 'too_large', {
      en: `This photo is too large. The limit is ${LIMITS.photoPixels / 1e6} megapixels.`,
      ar: `أبعاد الصورة كبيرة، والحد الأقصى ${LIMITS.photoPixels / 1e6} ميغابكسل.`,
    });
  }
  const full = await decodeInTurn(upload);
  return { full, thumb: await toJpeg(full, 'thumb') };
}
