import { CITIES } from '@chalet/core/cities';
import { isolate, type Language } from '@chalet/core/language';
import type { Day } from '@chalet/core/riyadh-time';
import type { Offer, Unit } from '@chalet/core/wire/units';
import type { Notice } from '../notifications/notify';

type NamedUnit = Pick<Unit, 'id' | 'name' | 'category' | 'city'>;

const NEW_UNIT = {
  chalet: { en: 'New chalet', ar: 'شاليه جديد' },
  pitch: { en: 'New pitch', ar: 'ملعب جديد' },
  hall: { en: 'New hall', ar: 'قاعة جديدة' },
};

function dayInWords(day: Day, language: Language): string {
  const locale = language === 'ar' ? 'ar-u-ca-gregory-nu-latn' : 'en-GB';
  return new Date(day).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}

export function approvedNotice({ id, name }: NamedUnit): Notice {
  return {
    type: 'unit_approved',
    title: { en: 'Your unit is approved', ar: 'تم اعتماد وحدتك' },
    body: {
      en: `Customers can now find and book ${isolate(name)}.`,
      ar: `يستطيع العملاء الآن حجز ${isolate(name)}.`,
    },
    target: { kind: 'unit', id },
  };
}

export function sentBackNotice({ id, name }: NamedUnit, reason: string): Notice {
  const body = `${isolate(name)}: ${isolate(reason)}`;
  return {
    type: 'unit_sent_back',
    title: { en: 'Your unit needs changes', ar: 'وحدتك تحتاج إلى تعديل' },
    body: { en: body, ar: body },
    target: { kind: 'unit', id },
  };
}

export function newUnitNotice({ id, name, category, city }: NamedUnit): Notice {
  return {
    type: 'new_unit',
    title: {
      en: `${NEW_UNIT[category].en} in ${CITIES[city].en}`,
      ar: `${NEW_UNIT[category].ar} في ${CITIES[city].ar}`,
    },
    body: {
      en: `${isolate(name)} is now open for booking.`,
      ar: `بدأ الحجز في ${isolate(name)}.`,
    },
    target: { kind: 'unit', id },
  };
}

export function offerNotice({ id, name }: NamedUnit, offer: Offer): Notice {
  const { percentOff, startsOn, endsOn } = offer;
  return {
    type: 'offer',
    title: {
      en: `${percentOff}% off at ${isolate(name)}`,
      ar: `خصم ${percentOff}% في ${isolate(name)}`,
    },
    body: {
      en: `On bookings that start from ${dayInWords(startsOn, 'en')} to ${dayInWords(endsOn, 'en')}.`,
      ar: `على الحجوزات التي تبدأ من ${dayInWords(startsOn, 'ar')} إلى ${dayInWords(endsOn, 'ar')}.`,
    },
    target: { kind: 'unit', id },
  };
}
