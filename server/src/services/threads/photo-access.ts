import { queryOne, sql } from '../../config/sql';
import type { PhotoRule } from '../photos/photo-rule';
import { isReadableBy, type Viewer } from './seats';

/** Whether a message shows the viewer this photo: in the given thread, or else in any. */
export async function isPhotoShownTo(
  viewer: Viewer,
  url: string,
  threadId?: string,
): Promise<boolean> {
  const message = await queryOne(sql`
    SELECT m.id FROM messages m
    WHERE m.photo_url = ${url} AND m.thread_id = coalesce(${threadId}, m.thread_id)
      AND ${isReadableBy(viewer)}
    LIMIT 1`);
  return message !== undefined;
}

export const maySeeThreadPhoto: PhotoRule = async ({ url }, viewer) =>
  viewer !== null && isPhotoShownTo(viewer, url);
