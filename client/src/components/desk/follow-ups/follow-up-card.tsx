import type { FollowUp } from '@chalet/core/wire/desk';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { useDismissFollowUpMutation } from '../../../store/desk/endpoints';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Text, UserText } from '../../ui/text';
import { Stars } from '../../units/stars';
import { dotted } from '../../support/ticket-words';
import { ReachOutDialog } from './reach-out-dialog';

export function FollowUpCard({ review }: { review: FollowUp }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [dialog, setDialog] = useState<'open' | 'dismiss' | null>(null);
  const [dismiss, dismissing] = useDismissFollowUpMutation();
  const name = review.authorName ?? t('common.deletedAccount');
  const close = (): void => setDialog(null);

  return (
    <Card role="group" aria-label={name} className="grow">
      <View className="flex-row items-center gap-3">
        <Avatar name={review.authorName} />
        <View className="flex-1">
          <Text numberOfLines={1} className="font-bold">
            {name}
          </Text>
          <Text variant="caption">{format.ago(review.createdAt)}</Text>
        </View>
        <Stars value={review.stars} />
      </View>
      <View className="grow gap-1">
        <Text variant="label">{dotted(review.unitName, review.bookingReference)}</Text>
        {!!review.text && <UserText>{review.text}</UserText>}
      </View>
      <View className="flex-row gap-2">
        <Button
          small
          needsConnection
          variant="outline"
          label={t('desk.followUps.dismiss')}
          onPress={() => setDialog('dismiss')}
        />
        <Button
          small
          needsConnection
          variant="tinted"
          label={t('desk.followUps.open')}
          onPress={() => setDialog('open')}
          className="flex-1"
        />
      </View>
      {dialog === 'open' && <ReachOutDialog review={review} onClose={close} />}
      <ConfirmDialog
        open={dialog === 'dismiss' && !dismissing.isSuccess}
        title={t('desk.followUps.dismissQuestion')}
        text={t('desk.followUps.dismissHint')}
        confirmLabel={t('desk.followUps.dismiss')}
        loading={dismissing.isLoading}
        error={dismissing.error}
        onConfirm={() => dismiss(review.id)}
        onClose={close}
      />
    </Card>
  );
}
