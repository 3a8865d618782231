import sharp from 'sharp';
import { ok, type Client } from './client';

export function plainImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#3a7ca5' } });
}

export function photoForm(file: Buffer) {
  const form = new FormData();
  form.set('photo', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Returns the photo's URL. */
export async function uploadPhoto(actor: Client, file?: Buffer): Promise<string> {
  const form = photoForm(file ?? (await plainImage().jpeg().toBuffer()));
  return ok(await actor.post('/photos', form)).url;
}
