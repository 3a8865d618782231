import { query, sql } from '../../config/sql';
import { invalid } from '../../errors';
import { photoIdOf, UNKNOWN_PHOTO } from './photo-url';

/**
 * Keeps the photos for good. Call it in the transaction that stores their URLs. A photo that this
 * user did not upload is refused as a fault in `field`.
 */
export async function attachPhotos(
  urls: string[],
  uploaderId: string,
  field: string,
): Promise<void> {
  if (urls.length === 0) return;
  const ids = [...new Set(urls.map(photoIdOf))];
  const attached = await query(sql`
    UPDATE photos SET attached = true
    WHERE id = ANY(${ids}) AND uploader_id = ${uploaderId} RETURNING id`);
  if (attached.length < ids.length) throw invalid(field, UNKNOWN_PHOTO);
}
