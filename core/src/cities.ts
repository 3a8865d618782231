import type { Wording } from './language';

export interface CityFacts extends Wording {
  lat: number;
  lng: number;
  /** Other spellings in common use. */
  also?: string[];
}

const FACTS = {
  riyadh: { en: 'Riyadh', ar: 'الرياض', lat: 24.71, lng: 46.68, also: ['Riyad'] },
  jeddah: { en: 'Jeddah', ar: 'جدة', lat: 21.54, lng: 39.17, also: ['Jedda', 'Jiddah'] },
  makkah: { en: 'Makkah', ar: 'مكة المكرمة', lat: 21.39, lng: 39.86, also: ['Mecca', 'مكة'] },
  madinah: {
    en: 'Madinah',
    ar: 'المدينة المنورة',
    lat: 24.47,
    lng: 39.61,
    also: ['Medina', 'المدينة'],
  },
  dammam: { en: 'Dammam', ar: 'الدمام', lat: 26.42, lng: 50.09 },
  khobar: { en: 'Khobar', ar: 'الخبر', lat: 26.28, lng: 50.21 },
  dhahran: { en: 'Dhahran', ar: 'الظهران', lat: 26.29, lng: 50.11 },
  taif: { en: 'Taif', ar: 'الطائف', lat: 21.27, lng: 40.42, also: ["Ta'if"] },
  ahsa: { en: 'Al Ahsa', ar: 'الأحساء', lat: 25.38, lng: 49.59, also: ['Hofuf', 'الهفوف'] },
  qatif: { en: 'Qatif', ar: 'القطيف', lat: 26.56, lng: 50.01 },
  jubail: { en: 'Jubail', ar: 'الجبيل', lat: 27.0, lng: 49.65 },
  buraydah: { en: 'Buraydah', ar: 'بريدة', lat: 26.33, lng: 43.97, also: ['Buraidah'] },
  unayzah: { en: 'Unayzah', ar: 'عنيزة', lat: 26.09, lng: 43.99, also: ['Unaizah'] },
  kharj: { en: 'Al Kharj', ar: 'الخرج', lat: 24.15, lng: 47.31 },
  diriyah: { en: 'Diriyah', ar: 'الدرعية', lat: 24.74, lng: 46.57 },
  abha: { en: 'Abha', ar: 'أبها', lat: 18.22, lng: 42.51 },
  khamis_mushait: { en: 'Khamis Mushait', ar: 'خميس مشيط', lat: 18.3, lng: 42.73 },
  baha: { en: 'Al Baha', ar: 'الباحة', lat: 20.01, lng: 41.47 },
  jazan: { en: 'Jazan', ar: 'جازان', lat: 16.89, lng: 42.57, also: ['Jizan', 'جيزان'] },
  najran: { en: 'Najran', ar: 'نجران', lat: 17.49, lng: 44.13 },
  tabuk: { en: 'Tabuk', ar: 'تبوك', lat: 28.38, lng: 36.57 },
  hail: { en: 'Hail', ar: 'حائل', lat: 27.52, lng: 41.69, also: ["Ha'il"] },
  yanbu: { en: 'Yanbu', ar: 'ينبع', lat: 24.09, lng: 38.06 },
  alula: { en: 'AlUla', ar: 'العلا', lat: 26.61, lng: 37.92 },
  hafar_al_batin: { en: 'Hafar Al Batin', ar: 'حفر الباطن', lat: 28.43, lng: 45.96 },
  sakaka: { en: 'Sakaka', ar: 'سكاكا', lat: 29.97, lng: 40.2 },
  arar: { en: 'Arar', ar: 'عرعر', lat: 30.98, lng: 41.02 },
} satisfies Record<string, CityFacts>;

export type City = keyof typeof FACTS;
export const CITIES: Record<City, CityFacts> = FACTS;
export const CITY_KEYS = Object.keys(FACTS) as City[];
