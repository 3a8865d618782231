import type { Caller } from '../accounts/caller';

/** Whether a record of one subject shows this photo to the viewer, who is null for the public. */
export type PhotoRule = (
  photo: { url: string; uploaderId: string },
  viewer: Caller | null,
) => Promise<boolean>;
