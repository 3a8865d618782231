import type { Booking } from '@chalet/core/wire/bookings';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { BookingPeriod } from '../bookings/booking-period';
import { UnitLine } from '../bookings/unit-line';
import { Card } from '../ui/card';
import { CopyButton } from '../ui/copy-button';
import { PhoneLink } from '../ui/phone-link';
import { Fact } from '../ui/rows';
import { Touchable } from '../ui/touchable';

/** Where, when, and whom to call. */
export function StayCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { unitId, unitSnapshot, owner } = booking;
  const city = useFormat().city(unitSnapshot.city);
  return (
    <Card className="pb-2">
      <Touchable onPress={() => navigation.navigate('UnitDetail', { unitId })}>
        <UnitLine unit={booking.unit} />
      </Touchable>
      <BookingPeriod booking={booking} />
      <View>
        <View className="flex-row items-center justify-between gap-2">
          <Fact icon={MapPin} label={unitSnapshot.address || city} />
          <CopyButton
            worded
            value={`${unitSnapshot.lat}, ${unitSnapshot.lng}`}
            what={t('bookings.detail.coordinates')}
          />
        </View>
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
          <Fact icon={UserRound} label={owner.name ?? t('common.deletedAccount')} />
          {owner.phone && <PhoneLink phone={owner.phone} />}
        </View>
      </View>
    </Card>
  );
}
