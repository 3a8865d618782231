import { UNIT_FIELDS } from '@chalet/core/input/unit';
import { LIMITS } from '@chalet/core/limits';
import type { Unit } from '@chalet/core/wire/units';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BasicsSection } from '../../components/owner-tools/basics-section';
import { BlackoutsSection } from '../../components/owner-tools/blackouts-section';
import { LocationSection } from '../../components/owner-tools/location-section';
import { PricingSection } from '../../components/owner-tools/pricing-section';
import { SaveBar } from '../../components/owner-tools/save-bar';
import { SentBackNotice } from '../../components/owner-tools/sent-back-notice';
import { TiersSection } from '../../components/owner-tools/tiers-section';
import {
  NEW_UNIT,
  toRequest,
  toValues,
  type UnitValues,
} from '../../components/owner-tools/unit-form';
import { PhotoField } from '../../components/photos/photo-field';
import { Section } from '../../components/ui/card';
import { FormField } from '../../components/ui/form';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { toast } from '../../components/ui/toast';
import type { ScreenProps } from '../../navigation/routes';
import { useDraftForm } from '../../store/drafts/use-draft-form';
import { useUnitQuery } from '../../store/units/endpoints';
import { useSaveUnitMutation } from '../../store/units/managing';

function Editor({ unit }: { unit?: Unit }): ReactElement {
  const { t } = useTranslation();
  const [saveUnit] = useSaveUnitMutation();
  const [uploading, setUploading] = useState(false);
  const draft = useDraftForm(`unit:${unit?.id ?? 'new'}`, unit ? toValues(unit) : NEW_UNIT);
  const { form } = draft;
  const photos = useController({ control: form.control, name: 'photos' });

  async function save(values: UnitValues): Promise<void> {
    const { status } = await saveUnit({ id: unit?.id, ...toRequest(values) }).unwrap();
    toast.success(t(status === 'pending' ? 'ownerTools.editor.submitted' : 'common.saved'));
  }

  return (
    <Screen
      title={t(unit ? 'ownerTools.editor.edit' : 'ownerTools.editor.new')}
      footer={
        <SaveBar
          draft={draft}
          onSave={save}
          waitingFor={uploading ? t('ownerTools.editor.uploading') : undefined}
        />
      }
    >
      {unit && <SentBackNotice unit={unit} />}
      <Text variant="label">
        {t(
          unit && unit.status !== 'pending'
            ? 'ownerTools.editor.editHint'
            : 'ownerTools.editor.newHint',
        )}
      </Text>
      <BasicsSection form={form} />
      <Section card title={t('ownerTools.editor.photos')}>
        <PhotoField
          hideLabel
          label={t('ownerTools.editor.photos')}
          hint={t('ownerTools.editor.photosHint', { max: LIMITS.unitPhotos })}
          max={LIMITS.unitPhotos}
          value={photos.field.value}
          error={photos.fieldState.error?.message}
          onChange={photos.field.onChange}
          onBusyChange={setUploading}
        />
      </Section>
      <LocationSection form={form} />
      <PricingSection form={form} />
      <Section card title={t('units.conditions')}>
        <FormField
          multiline
          hideLabel
          control={form.control}
          name="policyText"
          label={t('units.conditions')}
          placeholder={t('ownerTools.editor.policyExample')}
          hint={t('ownerTools.editor.policyHint')}
          parse={UNIT_FIELDS.policyText}
        />
      </Section>
      <TiersSection form={form} />
      <BlackoutsSection form={form} />
    </Screen>
  );
}

export function UnitEditorScreen({ route }: ScreenProps<'UnitEditor'>): ReactElement {
  const { t } = useTranslation();
  const unitId = route.params?.unitId;
  const query = useUnitQuery(unitId ?? skipToken);
  if (!unitId) return <Editor />;
  return (
    <LoadedScreen title={t('ownerTools.editor.edit')} query={query}>
      {(unit) => <Editor key={unit.id} unit={unit} />}
    </LoadedScreen>
  );
}
