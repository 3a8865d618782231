import { parseOptionalText, textLength } from '@chalet/core/input/text';
import { LIMITS } from '@chalet/core/limits';
import { REVIEW_DAYS } from '@chalet/core/units/reviews';
import type { Booking } from '@chalet/core/wire/bookings';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { UnitLine } from '../../components/bookings/unit-line';
import { StarPicker } from '../../components/reviews/star-picker';
import { Button } from '../../components/ui/button';
import { Card, Divider } from '../../components/ui/card';
import { FormError, FormField, submitter } from '../../components/ui/form';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { Text } from '../../components/ui/text';
import { toast } from '../../components/ui/toast';
import { Stars } from '../../components/units/stars';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useBookingQuery } from '../../store/bookings/endpoints';
import { useDraftForm } from '../../store/drafts/use-draft-form';
import { useAddReviewMutation } from '../../store/units/endpoints';

function ReportLink({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <Text variant="label">{t('units.rate.problem')}</Text>
      <Button
        small
        variant="outline"
        label={t('units.rate.report')}
        onPress={() => navigation.navigate('NewTicket', { bookingId })}
      />
    </Card>
  );
}

function ReviewForm({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [addReview] = useAddReviewMutation();
  const { form, drop } = useDraftForm(`review:${booking.id}`, { stars: 0, text: '' });
  const { control } = form;
  const stars = useController({
    control,
    name: 'stars',
    rules: { min: { value: 1, message: t('units.rate.starsMissing') } },
  });

  const send = submitter(form, async (review) => {
    await addReview({ bookingId: booking.id, ...review }).unwrap();
    drop();
    toast.success(t('units.rate.thanks'));
    navigation.goBack();
  });

  const footer = (
    <>
      <FormError control={control} />
      <Button
        needsConnection
        label={t('units.rate.send')}
        loading={form.formState.isSubmitting}
        onPress={send}
      />
    </>
  );

  return (
    <Screen title={t('units.rate.title')} footer={footer}>
      <Card className="gap-4">
        <UnitLine unit={booking.unit} />
        <Divider />
        <StarPicker
          value={stars.field.value}
          onChange={stars.field.onChange}
          error={stars.fieldState.error?.message}
        />
        <FormField
          multiline
          optional
          control={control}
          name="text"
          label={t('units.rate.text')}
          placeholder={t('units.rate.placeholder')}
          hint={t('units.rate.hint', {
            used: textLength(form.watch('text')),
            limit: LIMITS.reviewLength,
          })}
          parse={(typed) => parseOptionalText(typed, LIMITS.reviewLength)}
        />
      </Card>
      <ReportLink bookingId={booking.id} />
    </Screen>
  );
}

function NotOpenToReview({ booking: { id, reviewStars } }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('units.rate.title')}>
      {reviewStars === null ? (
        <EmptyState
          icon={Star}
          title={t('units.rate.closedTitle')}
          text={t('units.rate.closedText', { days: REVIEW_DAYS })}
        />
      ) : (
        <EmptyState icon={Star} title={t('units.rate.doneTitle')} text={t('units.rate.doneText')}>
          <Stars value={reviewStars} size={28} />
        </EmptyState>
      )}
      <ReportLink bookingId={id} />
    </Screen>
  );
}

export function RateScreen({ route }: ScreenProps<'Rate'>): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('units.rate.title')} query={useBookingQuery(route.params.bookingId)}>
      {(booking) =>
        booking.actions.includes('review') ? (
          <ReviewForm booking={booking} />
        ) : (
          <NotOpenToReview booking={booking} />
        )
      }
    </LoadedScreen>
  );
}
