import { subHours } from 'date-fns/subHours';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { log } from '../../config/log';
import { query, sql } from '../../config/sql';
import { PhotoModel } from '../../models/photo';
import { encodePhoto, photoNotSaved } from './encode';
import { removePhotoFiles, writePhotoFiles } from './files';
import { photoUrlOf } from './photo-url';

/** Long enough for a draft that is finished some days later. */
const UNATTACHED_KEPT_HOURS = 7 * 24;

/** Returns the photo's URL, which nobody learns before its files are safely on disk. */
export async function storePhoto(uploaderId: string, upload: Buffer): Promise<string> {
  const files = await encodePhoto(upload);
  // The row comes first, so that whatever a failed write leaves behind is cleared with it.
  const { id } = await PhotoModel.create({
    id: newId(),
    uploaderId,
    attached: false,
    createdAt: now(),
  });
  await writePhotoFiles(id, files).catch((err: unknown) => {
    log.error({ err }, 'photo not written');
    throw photoNotSaved();
  });
  return photoUrlOf(id);
}

export async function clearUnattachedPhotos(): Promise<void> {
  const cleared = await query<{ id: string }>(sql`
    DELETE FROM photos
    WHERE NOT attached AND created_at < ${subHours(now(), UNATTACHED_KEPT_HOURS)} RETURNING id`);
  for (const { id } of cleared) await removePhotoFiles(id);
}
