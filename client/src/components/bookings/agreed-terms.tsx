import type { Booking } from '@chalet/core/wire/bookings';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { PhotoStrip } from '../photos/photo-strip';
import { Text, UserText } from '../ui/text';
import { AmenityList } from '../units/amenity-list';
import { CancelTiers } from '../units/cancel-tiers';

function Clause({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2 border-t border-border pt-3">
      <Text variant="small" className="font-bold">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** What was promised when the booking was made. */
export function AgreedTerms({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { description, amenities, photos } = booking.unitSnapshot;
  return (
    <View className="gap-3">
      <Text variant="caption">
        {t('bookings.terms.agreedHint', { date: format.date(booking.createdAt) })}
      </Text>
      <Clause title={t('bookings.terms.conditions')}>
        <UserText variant="small">{booking.policySnapshot}</UserText>
      </Clause>
      <Clause title={t('bookings.terms.policy')}>
        <CancelTiers tiers={booking.cancelTiersSnapshot} />
      </Clause>
      {[description, amenities, photos].some((part) => part.length > 0) && (
        <Clause title={t('bookings.terms.listing')}>
          {!!description && <UserText variant="small">{description}</UserText>}
          {amenities.length > 0 && <AmenityList amenities={amenities} />}
          {photos.length > 0 && <PhotoStrip urls={photos} />}
        </Clause>
      )}
    </View>
  );
}
