import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { settings } from '../../config/settings';

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function photoFolder(): string {
  return path.join(settings.DATA_DIR, 'photos');
}

/** Spread over 256 folders by the id's random end, so that none grows huge. */
export function photoPath(id: string, size: PhotoSize): string {
  return path.join(photoFolder(), id.slice(-2), `${id}.${size}.jpg`);
}

export async function writePhotoFiles(id: string, files: Record<PhotoSize, Buffer>): Promise<void> {
  await mkdir(path.dirname(photoPath(id, 'full')), { recursive: true });
  for (const size of PHOTO_SIZES)
    await writeFile(photoPath(id, size), files[size], { flush: true });
}

export async function removePhotoFiles(id: string): Promise<void> {
  for (const size of PHOTO_SIZES) await rm(photoPath(id, size), { force: true });
}
