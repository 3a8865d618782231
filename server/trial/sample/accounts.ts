import type { Language } from '@chalet/core/language';
import type { Role } from '@chalet/core/wire/accounts';

export interface SampleAccount {
  role: Role;
  phone: string;
  name: string;
  language: Language;
}

export const PEOPLE = {
  noura: { role: 'customer', phone: '+966500000001', name: 'نورة العتيبي', language: 'ar' },
  khalid: { role: 'customer', phone: '+966500000011', name: 'خالد الشهري', language: 'ar' },
  sara: { role: 'customer', phone: '+966500000012', name: 'Sara Haddad', language: 'en' },
  majed: { role: 'customer', phone: '+966500000013', name: 'ماجد الدوسري', language: 'ar' },
  hind: { role: 'customer', phone: '+966500000014', name: 'هند الغامدي', language: 'ar' },
  omar: { role: 'customer', phone: '+966500000015', name: 'Omar Farooq', language: 'en' },
  faisal: { role: 'owner', phone: '+966500000002', name: 'فيصل القحطاني', language: 'ar' },
  lama: { role: 'owner', phone: '+966500000021', name: 'Lama Bakr', language: 'en' },
  saad: { role: 'owner', phone: '+966500000022', name: 'سعد العسيري', language: 'ar' },
} satisfies Record<string, SampleAccount>;

export type PersonKey = keyof typeof PEOPLE;

export const SAMPLE_AGENTS: [SampleAccount, SampleAccount] = [
  { role: 'agent', phone: '+966500000091', name: 'ريم الحربي', language: 'ar' },
  { role: 'agent', phone: '+966500000092', name: 'Yousef Nasser', language: 'en' },
];
