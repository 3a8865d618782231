import { UNIT_FIELDS } from '@chalet/core/input/unit';
import { plusDays, riyadhDay, type Day } from '@chalet/core/riyadh-time';
import type { Offer, Unit } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { now } from '../../lib/clock';
import { useDeleteOfferMutation, useSaveOfferMutation } from '../../store/units/managing';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { DateField } from '../ui/date-field';
import { FormError, FormField, submitter, valueOf } from '../ui/form';
import { UnitPrice } from '../units/unit-price';

interface OfferDialogProps {
  unit: Unit;
  /** None for a new one. */
  offer?: Offer;
  onClose: () => void;
}

export function OfferDialog({ unit, offer, onClose }: OfferDialogProps): ReactElement {
  const { t } = useTranslation();
  const [saveOffer] = useSaveOfferMutation();
  const [deleteOffer, deletion] = useDeleteOfferMutation();
  const today = riyadhDay(now());
  const form = useForm({
    defaultValues: {
      percentOff: String(offer?.percentOff ?? ''),
      startsOn: offer?.startsOn ?? today,
      endsOn: offer?.endsOn ?? plusDays(today, 6),
    },
  });
  const { percentOff, startsOn, endsOn } = form.watch();
  const percent = UNIT_FIELDS.percentOff(percentOff);

  function setStart(day: Day): void {
    form.setValue('startsOn', day);
    if (endsOn < day) form.setValue('endsOn', day);
  }

  const save = submitter(form, async () => {
    await saveOffer({
      id: offer?.id,
      unitId: unit.id,
      percentOff: valueOf(percent),
      startsOn,
      endsOn,
    }).unwrap();
    onClose();
  });

  return (
    <ConfirmDialog
      title={t(offer ? 'ownerTools.offers.edit' : 'ownerTools.offers.add')}
      confirmLabel={t('common.save')}
      loading={form.formState.isSubmitting}
      error={deletion.error}
      onConfirm={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="percentOff"
        label={t('ownerTools.offers.percentOff')}
        inputMode="numeric"
        suffix="%"
        parse={UNIT_FIELDS.percentOff}
      />
      <UnitPrice unit={{ ...unit, percentOff: percent.ok ? percent.value : 0 }} />
      <DateField label={t('units.search.from')} value={startsOn} onChange={setStart} />
      <DateField
        label={t('units.search.to')}
        hint={t('units.offerHint')}
        value={endsOn}
        minDay={startsOn > today ? startsOn : today}
        onChange={(day) => form.setValue('endsOn', day)}
      />
      <FormError control={form.control} />
      {offer && (
        <Button
          small
          needsConnection
          variant="danger"
          label={t('ownerTools.offers.delete')}
          loading={deletion.isLoading}
          onPress={async () => (await deleteOffer(offer.id)).error ?? onClose()}
        />
      )}
    </ConfirmDialog>
  );
}
