import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import { LIMITS } from '@chalet/core/limits';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { ApiError, invalid, tooLarge } from '../errors';

/** Arabic in a Windows code page would otherwise be stored as a row of question marks. */
function requireUtf8(_request: unknown, _response: unknown, body: Buffer): void {
  if (!isUtf8(body)) throw new Error('Not UTF-8');
}

// Sessions travel in a header, not a cookie, so it is safe to read JSON whatever its stated type.
const parseJson = promisify(
  express.json({ limit: LIMITS.jsonBytes, type: () => true, strict: false, verify: requireUtf8 }),
);

const parseForm = promisify(
  multer({ limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1024 } }).single(
    'photo',
  ),
);

/** A parameter that is sent empty is not set. */
export function readQuery(request: Request): unknown {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
}

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response).catch(({ status }: { status: number }) => {
    if (status === 413) throw tooLarge(LIMITS.jsonBytes);
    throw new ApiError(400, 'invalid_json', {
      en: 'The body of the request is not valid JSON in UTF-8.',
      ar: 'محتوى الطلب ليس JSON صحيحًا بترميز UTF-8.',
    });
  });
  return request.body ?? {};
}

export async function readUpload(request: Request, response: Response): Promise<unknown> {
  await parseForm(request, response).catch(({ code }: multer.MulterError) => {
    if (code === 'LIMIT_FILE_SIZE') throw tooLarge(LIMITS.photoBytes);
    throw invalid('photo', {
      en: 'Send one file, in the multipart field "photo".',
      ar: 'أرسل ملفًا واحدًا في الحقل photo.',
    });
  });
  return { photo: request.file?.buffer };
}
