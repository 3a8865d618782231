import type { UploadedPhoto } from '@chalet/core/wire/photos';
import { api } from '../api';

const UPLOAD_TIMEOUT_MS = 120_000;

interface Upload {
  part: Blob;
  /** Called with the share sent so far, from 0 to 1. */
  onProgress: (share: number) => void;
}

export const { useUploadPhotoMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<UploadedPhoto, Upload>({
      query({ part, onProgress }) {
        const body = new FormData();
        body.append('photo', part);
        return {
          url: '/photos',
          method: 'POST',
          body,
          // On a phone, axios would otherwise label the body as a URL-encoded form.
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        };
      },
    }),
  }),
});
