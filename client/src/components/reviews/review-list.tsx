import type { Review } from '@chalet/core/wire/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { itemsOf } from '../../store/paged';
import { useReviewsInfiniteQuery } from '../../store/units/endpoints';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { FailureNotice } from '../ui/notice';
import { Skeleton } from '../ui/states';
import { Text, UserText } from '../ui/text';
import { Stars } from '../units/stars';

function ReviewRow({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="gap-2 border-t border-border pt-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={review.authorName} />
        <View className="flex-1">
          <Text variant="small" className="font-semibold">
            {review.authorName ?? t('common.deletedAccount')}
          </Text>
          <Text variant="caption">{format.date(review.createdAt)}</Text>
        </View>
        <Stars value={review.stars} />
      </View>
      {!!review.text && <UserText variant="small">{review.text}</UserText>}
    </View>
  );
}

export function ReviewList({ unitId }: { unitId: string }): ReactElement {
  const { t } = useTranslation();
  const reviews = useReviewsInfiniteQuery(unitId);
  return (
    <>
      {reviews.isLoading && <Skeleton className="h-16" />}
      {itemsOf(reviews.currentData).map((review) => (
        <ReviewRow key={review.id} review={review} />
      ))}
      <FailureNotice error={reviews.error} onRetry={reviews.refetch} />
      {reviews.hasNextPage && (
        <Button
          small
          variant="outline"
          label={t('units.reviews.more')}
          loading={reviews.isFetchingNextPage}
          onPress={() => reviews.fetchNextPage()}
        />
      )}
    </>
  );
}
