import type { City } from '@chalet/core/cities';
import type { Category } from '@chalet/core/wire/units';
import type { PersonKey } from './accounts';

export type Listing = [
  category: Category,
  owner: PersonKey,
  city: City,
  riyals: number,
  areaM2: number,
  capacity: number,
  pictureVariant: number,
  name: string,
];

export const LISTINGS = {
  amal: ['chalet', 'faisal', 'riyadh', 650, 900, 30, 4, 'استراحة الأمل'],
  sidra: ['chalet', 'faisal', 'riyadh', 500, 420, 12, 0, 'شاليه السدرة'],
  wadi: ['chalet', 'faisal', 'diriyah', 1400, 750, 20, 6, 'شاليه وادي حنيفة'],
  nafud: ['chalet', 'faisal', 'buraydah', 380, 1200, 40, 10, 'استراحة النفود'],
  nujum: ['pitch', 'faisal', 'riyadh', 180, 1500, 14, 0, 'ملعب النجوم'],
  yasmin: ['pitch', 'faisal', 'riyadh', 240, 2400, 18, 12, 'ملاعب الياسمين'],
  // The local card gateway refuses this sum.
  refusing: ['pitch', 'faisal', 'kharj', 13.13, 800, 10, 4, 'ملعب الحي'],
  thurayya: ['hall', 'faisal', 'riyadh', 12000, 1800, 500, 0, 'قاعة الثريا'],
  coral: ['chalet', 'lama', 'jeddah', 1100, 380, 10, 1, 'Coral Beach Chalet'],
  halfMoon: ['chalet', 'lama', 'khobar', 950, 450, 14, 7, 'Half Moon Villa'],
  corniche: ['pitch', 'lama', 'jeddah', 200, 1250, 12, 1, 'Corniche Arena'],
  harbour: ['pitch', 'lama', 'dammam', 150, 1000, 10, 7, 'Harbour Five-a-Side'],
  pearl: ['hall', 'lama', 'jeddah', 15000, 2200, 600, 1, 'Pearl Ballroom'],
  dana: ['hall', 'lama', 'khobar', 6500, 700, 180, 19, 'Dana Hall'],
  qimma: ['pitch', 'saad', 'abha', 120, 1400, 14, 2, 'ملعب القمة'],
  nakheel: ['pitch', 'saad', 'madinah', 140, 1800, 16, 5, 'ملعب النخيل'],
  ward: ['hall', 'saad', 'taif', 7000, 1100, 300, 2, 'قصر الورد'],
  waha: ['chalet', 'saad', 'ahsa', 450, 2000, 35, 5, 'مزرعة الواحة'],
  quba: ['chalet', 'saad', 'madinah', 600, 500, 15, 11, 'شاليه بساتين قباء'],
  hada: ['chalet', 'saad', 'taif', 720, 360, 10, 8, 'شاليه غيم الهدا'],
  layali: ['hall', 'faisal', 'unayzah', 5500, 950, 250, 10, 'قاعة ليالي نجد'],
  sawda: ['chalet', 'saad', 'abha', 800, 260, 8, 2, 'كوخ السودة'],
  sandstone: ['chalet', 'lama', 'alula', 1800, 600, 8, 3, 'Sandstone Retreat'],
  awaitingApproval: ['chalet', 'faisal', 'hail', 550, 640, 18, 9, 'شاليه أجا'],
} satisfies Record<string, Listing>;

export type UnitKey = keyof typeof LISTINGS;

export const OFFERS: [unit: UnitKey, percentOff: number, daysLeft: number][] = [
  ['sidra', 20, 30],
  ['coral', 15, 14],
  ['nujum', 25, 7],
  ['ward', 10, 60],
  ['sawda', 30, 10],
];
