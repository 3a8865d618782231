import type { OwnerGroupRequest } from '@chalet/core/wire/owners';
import type { PersonKey } from './accounts';

/** The last has no bank details, so its units offer no transfer. */
export const GROUPS: Partial<Record<PersonKey, OwnerGroupRequest>> = {
  faisal: {
    legalName: 'مجموعة سدرة للضيافة',
    description: 'عائلة تدير شاليهات وملاعب وقاعات في نجد منذ 2014. نرد على أسئلتكم طوال اليوم.',
    commercialRegNo: '1010000001',
    bankName: 'مصرف الراجحي',
    iban: 'SA0380000000608010167519',
  },
  lama: {
    legalName: 'Two Coasts Venues',
    description:
      'Beach chalets, pitches and ballrooms on the Red Sea and the Gulf, with staff on site.',
    commercialRegNo: '4030000002',
    bankName: 'Riyad Bank',
    iban: 'SA4420000001234567891234',
  },
  saad: {
    legalName: 'مؤسسة درب الجبل',
    description: 'أكواخ ومزارع وقاعات بعيدة عن زحام المدن، من السودة إلى العلا.',
    commercialRegNo: '5850000003',
  },
};
