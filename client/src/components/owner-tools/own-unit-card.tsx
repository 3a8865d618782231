import { isolate } from '@chalet/core/language';
import type { UnitSummary } from '@chalet/core/wire/units';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteUnitMutation, useSetUnitHiddenMutation } from '../../store/units/managing';
import { UnitLine } from '../bookings/unit-line';
import { Button, IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { Icon } from '../ui/icon';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';
import { Touchable } from '../ui/touchable';
import { SentBackNotice } from './sent-back-notice';

const STATUS_TONES = {
  active: 'success',
  pending: 'warning',
  hidden: 'neutral',
  sentBack: 'danger',
} as const;

function DeleteDialog({ unit, onClose }: { unit: UnitSummary; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [deleteUnit, { isLoading, error }] = useDeleteUnitMutation();
  return (
    <ConfirmDialog
      destructive
      title={t('ownerTools.list.deleteTitle', { name: isolate(unit.name) })}
      text={t('ownerTools.list.deleteText')}
      confirmLabel={t('common.delete')}
      loading={isLoading}
      error={error}
      onConfirm={async () => (await deleteUnit(unit.id)).error ?? onClose()}
      onClose={onClose}
    />
  );
}

export function OwnUnitCard({ unit }: { unit: UnitSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [setHidden, { isLoading }] = useSetUnitHiddenMutation();
  const [deleting, setDeleting] = useState(false);
  const hidden = unit.status === 'hidden';
  const status = unit.status === 'pending' && unit.sentBackReason ? 'sentBack' : unit.status;

  return (
    <Card role="group" aria-label={unit.name} className="grow gap-0 p-0">
      <Touchable
        className="grow flex-row items-start gap-2 p-3"
        onPress={() => navigation.navigate('UnitEditor', { unitId: unit.id })}
      >
        <View className="flex-1">
          <UnitLine unit={{ ...unit, photo: unit.photos[0] ?? null }}>
            <Text variant="label">
              {format.money(unit.basePrice)} {t(`units.per.${unit.priceUnit}`)}
            </Text>
            <View className="flex-row flex-wrap gap-1.5 pt-1">
              <Pill tone={STATUS_TONES[status]} label={t(`ownerTools.list.status.${status}`)} />
              {unit.percentOff > 0 && (
                <Pill tone="primary" label={t('units.percentOff', { percent: unit.percentOff })} />
              )}
            </View>
          </UnitLine>
        </View>
        <Icon as={Pencil} size={16} color="quiet" className="mt-1.5" />
      </Touchable>
      <SentBackNotice unit={unit} className="mx-3 mb-3" />
      <View className="flex-row flex-wrap border-t border-border p-1">
        <Button
          small
          variant="ghost"
          icon={BadgePercent}
          label={t('units.offers')}
          onPress={() => navigation.navigate('OfferEditor', { unitId: unit.id })}
        />
        <Button
          small
          needsConnection
          variant="ghost"
          icon={hidden ? Eye : EyeOff}
          label={t(hidden ? 'ownerTools.list.show' : 'ownerTools.list.hide')}
          loading={isLoading}
          onPress={() => setHidden({ id: unit.id, hidden: !hidden }).unwrap().catch(toast.failure)}
        />
        <View className="grow" />
        <IconButton
          needsConnection
          variant="ghost"
          icon={Trash}
          label={t('common.delete')}
          onPress={() => setDeleting(true)}
        />
      </View>
      {deleting && <DeleteDialog unit={unit} onClose={() => setDeleting(false)} />}
    </Card>
  );
}
