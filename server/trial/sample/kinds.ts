import type { Wording } from '@chalet/core/language';
import type { Amenity, CancelTier, Category, UnitRequest } from '@chalet/core/wire/units';
import type { Scene } from './pictures/draw-picture';

/** What the sample units of one category have in common. */
interface Kind {
  scenes: Scene[];
  amenities: Amenity[];
  description: Wording;
  policy: Wording;
  cancelTiers: CancelTier[];
  hours?: Pick<UnitRequest, 'opensAt' | 'closesAt'>;
}

function tiers(fullRefundHours: number, halfRefundHours: number): CancelTier[] {
  return [
    { hoursBefore: fullRefundHours, refundPercent: 100 },
    { hoursBefore: halfRefundHours, refundPercent: 50 },
  ];
}

export const KINDS: Record<Category, Kind> = {
  chalet: {
    scenes: ['pool', 'majlis', 'garden'],
    amenities: ['pool', 'majlis', 'bbq', 'garden', 'kitchen', 'wifi', 'parking', 'playground'],
    description: {
      ar: 'مسبح خاص مدفأ، ومجلس أرضي واسع، وحديقة بركن للشواء. سور مرتفع يحفظ خصوصية العائلة، ونجهّز المكان كاملًا قبل وصولكم.',
      en: 'A private heated pool, a roomy floor majlis and a garden with a barbecue corner. High walls keep the family out of sight, and all is made ready before you arrive.',
    },
    policy: {
      ar: 'للعائلات فقط، وتُطلب الهوية عند الدخول.\nالأطفال في المسبح على مسؤولية ذويهم.\nتُخفض الأصوات بعد منتصف الليل، ويُسلّم المكان نظيفًا.',
      en: 'Families only; bring an ID to check in.\nChildren in the pool must be watched by an adult.\nKeep the noise down after midnight and leave the place tidy.',
    },
    cancelTiers: tiers(72, 24),
  },
  pitch: {
    scenes: ['pitch', 'goal', 'pitch_above'],
    amenities: ['floodlights', 'changing_rooms', 'parking', 'prayer_room', 'showers', 'seating'],
    description: {
      ar: 'عشب صناعي جديد وإنارة قوية تصلح للعب حتى آخر الليل. الكرة وقمصان التمييز والماء البارد علينا.',
      en: 'New artificial turf under floodlights bright enough for a late match. Ball, bibs and cold water are on us.',
    },
    policy: {
      ar: 'احضر قبل موعدك بعشر دقائق.\nتُمنع الأحذية ذات المسامير المعدنية والتدخين داخل الملعب.',
      en: 'Arrive ten minutes before your time.\nNo metal studs, and no smoking on the pitch.',
    },
    cancelTiers: tiers(24, 6),
    hours: { opensAt: '16:00', closesAt: '02:00' },
  },
  hall: {
    scenes: ['hall', 'stage', 'entrance'],
    amenities: ['stage', 'sound_system', 'bridal_suite', 'air_conditioning', 'parking', 'catering'],
    description: {
      ar: 'قسمان بمدخلين مستقلين، مع كوشة وجناح للعروس. يشمل السعر الطاولات والإضاءة والصوتيات وطاقم الضيافة.',
      en: 'Two sections with separate entrances, a dressed stage and a bridal suite. The price covers tables, lighting, sound and serving staff.',
    },
    policy: {
      ar: 'ينتهي الحفل عند الثانية فجرًا.\nتُمنع الألعاب النارية، ويلزم التنسيق معنا قبل إحضار ضيافة من الخارج.',
      en: 'The party ends at 2 in the morning.\nNo fireworks. Agree any outside catering with us first.',
    },
    cancelTiers: tiers(720, 168),
  },
};
