import { isWithin, periodOf, tapSlot, type Selection } from '@chalet/core/booking/selection';
import type { Period } from '@chalet/core/booking/slots';
import type { Slot } from '@chalet/core/wire/bookings';
import type { PriceUnit } from '@chalet/core/wire/units';
import { useState } from 'react';

interface ChoiceState extends Selection {
  /** What the customer wanted and someone else has. */
  missed?: Period | null;
}

export interface Choice extends ChoiceState {
  tap: (slot: Slot) => void;
  choose: (period: Period) => void;
}

export function useChoice(priceUnit: PriceUnit, slots: Slot[], initial: ChoiceState): Choice {
  const [state, setState] = useState(initial);
  const { chosen } = state;

  const lost = chosen && slots.find((slot) => !slot.free && isWithin(slot, chosen));
  if (lost) setState({ chosen: null, missed: lost.status === 'closed' ? null : chosen });

  return {
    ...state,
    tap: (slot) =>
      setState(
        slot.free ? tapSlot(priceUnit, slots, chosen, slot) : { chosen, missed: periodOf(slot) },
      ),
    choose: (period) => setState({ chosen: period }),
  };
}
