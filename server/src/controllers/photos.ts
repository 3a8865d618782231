import type { UploadedPhoto } from '@chalet/core/wire/photos';
import type { Caller } from '../services/accounts/caller';
import { photoVisibility } from '../services/photos/access';
import { photoPath, type PhotoSize } from '../services/photos/files';
import { storePhoto } from '../services/photos/upload';
import { FileAnswer, type Call } from './call';

const CACHING = {
  public: { 'Cache-Control': 'public, max-age=86400' },
  // Without Vary, the next person to sign in on the same browser would be served from its cache.
  private: { 'Cache-Control': 'private, max-age=86400', Vary: 'Authorization' },
};

export async function upload({ caller, input }: Call<{ photo: Buffer }>): Promise<UploadedPhoto> {
  return { url: await storePhoto(caller.id, input.photo) };
}

export async function show(call: Call<{ size: PhotoSize }, Caller | null>): Promise<FileAnswer> {
  const visibility = await photoVisibility(call.id, call.caller);
  return new FileAnswer(photoPath(call.id, call.input.size), CACHING[visibility]);
}
