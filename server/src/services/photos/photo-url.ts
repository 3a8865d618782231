import type { Wording } from '@chalet/core/language';
import { isId } from '../../config/ids';

const PREFIX = '/photos/';

export const UNKNOWN_PHOTO: Wording = {
  en: 'This is not a photo that you uploaded. Add it again.',
  ar: 'هذه ليست صورة رفعتها أنت. أضفها من جديد.',
};

export function photoUrlOf(id: string): string {
  return PREFIX + id;
}

export function photoIdOf(url: string): string | null {
  const id = url.slice(PREFIX.length);
  return url.startsWith(PREFIX) && isId(id) ? id : null;
}
