import type { CreditParts } from '@chalet/core/booking/ledger';
import { toHalalas, toMoney } from '@chalet/core/money';
import { failureOf } from '../../../lib/failure';
import { useCreditWalletMutation } from '../../../store/desk/endpoints';

export function useCredit(
  threadId: string,
): (parts: CreditParts, reason: string) => Promise<unknown> {
  const [creditWallet, { error, originalArgs }] = useCreditWalletMutation();
  const unanswered = error && failureOf(error).code === 'unreachable' ? originalArgs : undefined;

  return ({ breach, walletPart }, reason) => {
    // If only the answer was lost, the same sum now splits differently and would count as a new
    // credit. So the first request is repeated as it was.
    const isRetry =
      unanswered &&
      toHalalas(unanswered.amount) + toHalalas(unanswered.walletPart) === breach + walletPart;
    const request = { threadId, reason, amount: toMoney(breach), walletPart: toMoney(walletPart) };
    return creditWallet(isRetry ? unanswered : request).unwrap();
  };
}
