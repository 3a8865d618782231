import type { BookingSummary } from '@chalet/core/wire/bookings';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useBookingsInfiniteQuery } from '../../store/bookings/endpoints';
import { itemsOf } from '../../store/paged';
import { dotted } from './ticket-words';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { PickerField } from '../ui/field';
import { QueryState } from '../ui/states';
import { Text } from '../ui/text';
import { RadioOption } from '../ui/toggles';

interface BookingChoice {
  value: string | null;
  onChange: (bookingId: string | null) => void;
}

function BookingOptions({ value, onChange }: BookingChoice): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useBookingsInfiniteQuery({});
  const bookings = itemsOf(query.currentData);
  return (
    <QueryState query={query}>
      {() => (
        <>
          {bookings.length === 0 && <Text variant="label">{t('support.form.noBookings')}</Text>}
          <View role="radiogroup" aria-label={t('support.form.booking')} className="gap-2">
            {bookings.map(({ id, unit, start, reference }) => (
              <RadioOption
                key={id}
                label={unit.name}
                hint={dotted(format.dateTime(start), reference)}
                selected={id === value}
                onPress={() => onChange(id)}
              />
            ))}
          </View>
          {query.hasNextPage && (
            <Button
              variant="ghost"
              label={t('support.form.moreBookings')}
              loading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

interface BookingPickerProps extends BookingChoice {
  /** The chosen booking, once it has loaded. */
  chosen: BookingSummary | undefined;
  error?: string;
}

export function BookingPicker({
  value,
  chosen,
  error,
  onChange,
}: BookingPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const label = t('support.form.booking');
  const name = chosen ? dotted(chosen.unit.name, format.date(chosen.start)) : t('common.loading');

  function choose(bookingId: string | null): void {
    setOpen(false);
    onChange(bookingId);
  }

  return (
    <>
      <PickerField
        optional
        label={label}
        error={error}
        icon={ChevronDown}
        shown={value ? name : undefined}
        placeholder={t('support.form.noBooking')}
        onPress={() => setOpen(true)}
        onClear={() => choose(null)}
      />
      <Dialog open={open} title={label} onClose={() => setOpen(false)}>
        <BookingOptions value={value} onChange={choose} />
      </Dialog>
    </>
  );
}
