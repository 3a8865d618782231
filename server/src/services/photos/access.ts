import { queryOne, sql } from '../../config/sql';
import { notFound } from '../../errors';
import type { Caller } from '../accounts/caller';
import { maySeeBookingPhoto } from '../bookings/photo-access';
import { maySeeThreadPhoto } from '../threads/photo-access';
import { maySeeUnitPhoto } from '../units/photo-access';
import { photoUrlOf } from './photo-url';

/** Throws a 404 unless the photo is public, the viewer's own, or part of a record they may read. */
export async function photoVisibility(
  id: string,
  viewer: Caller | null,
): Promise<'public' | 'private'> {
  const stored = await queryOne<{ uploaderId: string }>(sql`
    SELECT uploader_id FROM photos WHERE id = ${id}`);
  if (!stored) throw notFound();
  const photo = { url: photoUrlOf(id), uploaderId: stored.uploaderId };
  if (await maySeeUnitPhoto(photo, null)) return 'public';
  if (!viewer) throw notFound();
  if (viewer.id === photo.uploaderId) return 'private';
  for (const maySee of [maySeeThreadPhoto, maySeeBookingPhoto, maySeeUnitPhoto]) {
    if (await maySee(photo, viewer)) return 'private';
  }
  throw notFound();
}
