import type { Topic } from '@chalet/core/wire/threads';
import type { Stay } from './stays';

export type Settled = [Stay, Topic, complaint: string, riyalsCredited: number, reason: string];

export const SETTLED: Settled[] = [
  [['sara', 'waha', -4], 'not_as_described', 'The heated pool was cold.', 110, 'Broken heater'],
  [['noura', 'hada', -6], 'access', 'انتظرنا ساعتين عند الباب.', 150, 'تأخر التسليم'],
  [['majed', 'yasmin', -6], 'access', 'الملعب مشغول في وقتنا.', 120, 'تأخر البدء'],
  [['khalid', 'nafud', -10], 'cleanliness', 'المجلس لم يُنظَّف.', 95, 'ضعف النظافة'],
  [['omar', 'harbour', -14], 'safety', 'The turf is torn in the box.', 75, 'Damaged turf'],
  [['hind', 'nafud', -14], 'not_as_described', 'لا توجد ألعاب أطفال.', 60, 'مرفق ناقص'],
  [['majed', 'quba', -14], 'cleanliness', 'ماء المسبح عكر.', 150, 'ضعف النظافة'],
  [['hind', 'waha', -21], 'other', 'انقطع الماء ليلًا.', 100, 'انقطاع الماء'],
  [['khalid', 'nakheel', -25], 'access', 'فُتح الملعب متأخرًا.', 70, 'تأخر البدء'],
];
