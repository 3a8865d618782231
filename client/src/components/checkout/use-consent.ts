import type { Halalas } from '@chalet/core/money';
import type { Unit } from '@chalet/core/wire/units';
import { useState } from 'react';

export interface Terms {
  unit: Unit;
  cost: Halalas;
}

export type TermsChange = 'cost' | 'tiers' | 'policy' | 'listing';

export interface Consent {
  accepted: boolean;
  /** The terms as they stood on arrival, or when the box was last ticked. */
  seen: Terms;
  changes: TermsChange[];
  setAccepted: (accepted: boolean) => void;
}

function changesBetween(before: Terms, after: Terms): TermsChange[] {
  const changes: TermsChange[] = [];
  if (before.cost !== after.cost) changes.push('cost');
  if (JSON.stringify(before.unit.cancelTiers) !== JSON.stringify(after.unit.cancelTiers))
    changes.push('tiers');
  if (before.unit.policyText !== after.unit.policyText) changes.push('policy');
  const edited = before.unit.termsVersion !== after.unit.termsVersion;
  return edited && changes.length === 0 ? ['listing'] : changes;
}

/** The policy checkbox. A tick holds only for the terms that were on the screen when it was made. */
export function useConsent(terms: Terms): Consent {
  const [{ seen, ticked }, setState] = useState({ seen: terms, ticked: false });
  const changes = changesBetween(seen, terms);
  return {
    seen,
    changes,
    accepted: ticked && changes.length === 0,
    setAccepted: (accepted) => setState({ seen: accepted ? terms : seen, ticked: accepted }),
  };
}
