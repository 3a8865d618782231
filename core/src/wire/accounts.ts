import type { Language } from '../language';
import type { Money } from '../money';
import type { Instant } from '../riyadh-time';

export const ROLES = ['customer', 'owner', 'agent'] as const;
export type Role = (typeof ROLES)[number];

/** GET /me */
export interface User {
  id: string;
  phone: string;
  name: string | null;
  role: Role | null;
  /** For pushes and saved replies. Set from `Accept-Language` at sign-in. */
  language: Language;
  notifyNewUnits: boolean;
  notifyOffers: boolean;
  pushToken: string | null;
  createdAt: Instant;
}

/** GET /config, with no session. */
export interface ServerConfig {
  mode: 'local' | 'live';
  cardPayments: boolean;
  /** Whether the operator's PushSender reaches devices. */
  devicePush: boolean;
  /** The code that signs anyone in; null in live mode. */
  trialCode: string | null;
  sampleAccounts: { role: Role; phone: string }[];
}

/** POST /auth/otp */
export interface OtpRequest {
  phone: string;
}

/** POST /auth/verify */
export interface VerifyRequest extends OtpRequest {
  code: string;
}

export interface SignedIn {
  token: string;
  user: User;
}

/** POST /auth/profile. An agent sends only the name. */
export interface ProfileRequest {
  role?: 'customer' | 'owner';
  name: string;
}

/** PATCH /me */
export interface AccountChange {
  name?: string;
  language?: Language;
  notifyNewUnits?: boolean;
  notifyOffers?: boolean;
}

/** GET /me/deletion. DELETE /me needs `?acceptLoss=true` when there is a balance or open ticket. */
export interface DeletionPreview {
  blocked: boolean;
  balance: Money;
  openTickets: number;
}
