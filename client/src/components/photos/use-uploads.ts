import { LIMITS } from '@chalet/core/limits';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf } from '../../lib/failure';
import { shrinkToJpeg } from '../../lib/photos/jpeg';
import { useUploadPhotoMutation } from '../../store/photos/endpoints';

/** A chosen photo that the server does not hold yet. */
export interface Upload {
  id: string;
  uri: string;
  progress: number;
  problem?: { message: string; canRetry: boolean };
}

export interface Uploads {
  unfinished: Upload[];
  /** Why the first failed upload failed. */
  problem: string | undefined;
  add(uris: string[]): void;
  retry(upload: Upload): void;
  remove(upload: Upload): void;
}

/**
 * Shrinks and uploads photos one at a time, which keeps them in the order chosen and only one
 * decoded in memory.
 */
export function useUploads(onUploaded: (url: string) => void): Uploads {
  const { t } = useTranslation();
  const [send] = useUploadPhotoMutation();
  const [unfinished, setUnfinished] = useState<Upload[]>([]);
  const line = useRef(Promise.resolve());
  const removed = useRef(new Set<string>());
  // An upload outlasts many renders, and must report to the form as it then is.
  const report = useRef(onUploaded);
  report.current = onUploaded;

  function update(id: string, change: Partial<Upload>): void {
    setUnfinished((all) => all.map((one) => (one.id === id ? { ...one, ...change } : one)));
  }

  function remove({ id }: Upload): void {
    removed.current.add(id);
    setUnfinished((all) => all.filter((one) => one.id !== id));
  }

  async function run(upload: Upload): Promise<void> {
    const { id, uri } = upload;
    const fail = (message: string, canRetry = false): void =>
      update(id, { problem: { message, canRetry } });
    if (removed.current.has(id)) return;

    const jpeg = await shrinkToJpeg(uri).catch(() => null);
    if (!jpeg) return fail(t('photos.unreadable'));
    if (jpeg.bytes > LIMITS.photoBytes) return fail(t('photos.tooLarge'));

    const { data, error } = await send({
      part: jpeg.part,
      onProgress: (progress) => update(id, { progress }),
    });
    if (!data) return fail(failureOf(error).message, true);
    if (!removed.current.has(id)) report.current(data.url);
    remove(upload);
  }

  function enqueue(upload: Upload): void {
    line.current = line.current.then(() => run(upload));
  }

  return {
    unfinished,
    problem: unfinished.find((upload) => upload.problem)?.problem?.message,
    remove,
    add(uris) {
      const added = uris.map((uri) => ({ id: nanoid(), uri, progress: 0 }));
      setUnfinished((all) => [...all, ...added]);
      added.forEach(enqueue);
    },
    retry(upload) {
      update(upload.id, { progress: 0, problem: undefined });
      enqueue(upload);
    },
  };
}
