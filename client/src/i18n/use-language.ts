import type { Language } from '@chalet/core/language';
import { useAppSelector } from '../store/hooks';

export type Direction = 'ltr' | 'rtl';

export function useLanguage(): Language {
  return useAppSelector((state) => state.session.language);
}

export function useDirection(): Direction {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}
