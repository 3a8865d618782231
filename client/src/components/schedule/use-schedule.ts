import {
  openingPlace,
  schedulePage,
  type Place,
  type SchedulePage,
} from '@chalet/core/booking/schedule-page';
import { plusDays, type Day } from '@chalet/core/riyadh-time';
import type { Slot } from '@chalet/core/wire/bookings';
import type { Unit } from '@chalet/core/wire/units';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useNow } from '../../lib/use-now';
import { useAvailabilityQuery } from '../../store/bookings/endpoints';
import { answerOnly } from '../../store/select-result';

/** Other people's bookings send this customer no live event. */
const REFRESH_MS = 20_000;

export interface Schedule extends SchedulePage {
  slots: Slot[];
  error: unknown;
  refetch: () => unknown;
  moveTo: (place: Partial<Place>) => void;
}

/** The page of a unit's schedule in view. With no day wanted, it opens on the first free one. */
export function useSchedule(unit: Unit, wanted: Day | undefined): Schedule {
  const now = useNow();
  const [place, setPlace] = useState(() => ({
    ...openingPlace(unit, wanted, now),
    seeking: !wanted,
  }));
  const page = schedulePage(unit, place, now);
  const { data, currentData, error, refetch } = useAvailabilityQuery(
    { unitId: unit.id, ...page.needed },
    {
      pollingInterval: useIsFocused() ? REFRESH_MS : 0,
      skipPollingIfUnfocused: true,
      selectFromResult: (result) => ({ ...answerOnly(result), data: result.data }),
    },
  );
  const moveTo = (next: Partial<Place>): void => setPlace({ ...place, ...next, seeking: false });

  if (place.seeking && currentData) {
    const firstFree = currentData.slots.find((slot) => slot.free);
    if (firstFree) moveTo({ day: firstFree.day });
    else if (page.needed.to === page.bookable.to) moveTo({ day: page.bookable.from });
    else setPlace({ ...place, day: plusDays(page.needed.to, 1) });
  }

  return { ...page, slots: data?.slots ?? [], error, refetch, moveTo };
}
