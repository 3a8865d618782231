import type { Language } from '@chalet/core/language';
import type { Request } from 'express';

export function languageOf(request: Request): Language {
  const asked = request.headers['accept-language'] ?? 'en';
  if (asked === 'ar' || asked === 'en') return asked; // What the app sends needs no negotiation.
  return request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en';
}
