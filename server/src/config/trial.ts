import type { ServerConfig } from '@chalet/core/wire/accounts';
import type { PaymentGateway } from '../adapters/payment-gateway';

/** The stand-ins of local mode. They are in `server/trial`, which a live server never loads. */
export interface Trial {
  /** Signs anyone in. */
  code: string;
  codesPerWindow: number;
  paymentGateway: PaymentGateway;
  /** The agents, unless AGENT_PHONES names others. */
  agentPhones: string[];
  /** The people of the sample data whom the sign-in screen offers. */
  accounts: ServerConfig['sampleAccounts'];
}
