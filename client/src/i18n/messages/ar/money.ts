import type { Translation } from '../../translation';
import type { money as english } from '../en/money';

export const money: Translation<typeof english> = {
  wallet: {
    balance: 'الرصيد',
    entries: 'حركات المحفظة',
    empty: 'محفظتك فارغة حتى الآن',
    emptyHint: 'تصلك هنا المبالغ المستردة وتعويضات الدعم، لتستخدمها في حجزك القادم.',
    spend: 'ابحث عن مكان',
    reasons: {
      cancel_refund: 'مبلغ مسترد',
      breach_credit: 'تعويض من الدعم',
      booking_payment: 'دفع حجز',
      payment_returned: 'إعادة ما دُفع من المحفظة',
    },
  },
  activity: {
    hint: 'كل حجز ومبلغ في سجل لا يستطيع أحد تعديله',
    empty: 'لا نشاط حتى الآن',
    emptyHint: 'تُسجَّل هنا الحجوزات والمدفوعات والمبالغ المستردة والتعويضات فور حدوثها.',
  },
  statement: {
    explained:
      'مدفوعات البطاقة والمحفظة تصل إلى المنصة، وهي التي تدفع كل استرداد. أما التحويل والنقد فيصلان إلى المالك مباشرة ولا يُحسبان هنا. يُحسب الحجز في الشهر الذي يبدأ فيه.',
    bookings_zero: 'لا حجوزات',
    bookings_one: 'حجز واحد',
    bookings_two: 'حجزان',
    bookings_few: '{{count}} حجوزات',
    bookings_many: '{{count}} حجزًا',
    bookings_other: '{{count}} حجز',
    collected: 'مدفوعات البطاقة والمحفظة',
    returned: 'المستردات والتعويضات',
    lateTransfers: 'تحويلات رُدّت عن حجوزات ملغاة',
    owner: { due: 'لك عند المنصة', owing: 'عليك للمنصة' },
    agent: { due: 'للمالك عند المنصة', owing: 'على المالك للمنصة' },
    even: 'لا مستحقات',
    thisMonth: 'هذا الشهر',
    empty: 'لا مستحقات حتى الآن',
    emptyHint: 'يظهر الشهر هنا مع أول حجز مؤكد فيه.',
  },
};
