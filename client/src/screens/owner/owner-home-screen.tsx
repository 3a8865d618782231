import { isolate } from '@chalet/core/language';
import { riyadhDay } from '@chalet/core/riyadh-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationBell } from '../../components/notifications/bell';
import { FirstSteps } from '../../components/owner-bookings/first-steps';
import { HomeLinks } from '../../components/owner-bookings/home-links';
import { HomeSection } from '../../components/owner-bookings/home-section';
import { IconButton } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useFormat } from '../../i18n/format';
import { cn } from '../../lib/cn';
import { useNow } from '../../lib/use-now';
import { useWide } from '../../lib/use-wide';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useGo } from '../../navigation/use-go';
import { api } from '../../store/api';
import { useAppDispatch, useUser } from '../../store/hooks';

export function OwnerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const dispatch = useAppDispatch();
  const wide = useWide();
  const today = riyadhDay(useNow());
  const name = isolate(useUser()?.name ?? '');

  function refresh(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['Booking', 'Statement', 'Unit']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen
      title={t('ownerBookings.home.greeting', { name })}
      subtitle={format.fullDay(today)}
      actions={
        <>
          <NotificationBell />
          <IconButton
            icon={PLACE_ICONS.Account}
            label={t('common.places.Account')}
            onPress={() => go('Account')}
          />
        </>
      }
      onRefresh={refresh}
      width="wide"
      contentClassName="gap-5"
    >
      <FirstSteps />
      <View className={cn('gap-5', wide && 'flex-row')}>
        <View className={cn('gap-5', wide && 'flex-1')}>
          <HomeSection view="waiting" />
          {wide && <HomeLinks />}
        </View>
        <HomeSection key={today} view="today" className={cn(wide && 'flex-1')} />
      </View>
      {!wide && <HomeLinks />}
    </Screen>
  );
}
