import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import type { DraftForm } from '../../store/drafts/use-draft-form';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { submitter } from '../ui/form';
import { Notice } from '../ui/notice';

interface SaveBarProps<Values extends FieldValues> {
  draft: DraftForm<Values>;
  onSave: (values: Values) => Promise<void>;
  /** Why it cannot be saved yet. */
  waitingFor?: string;
}

/** The footer of an editor, which closes once it has saved. */
export function SaveBar<Values extends FieldValues>({
  draft,
  onSave,
  waitingFor,
}: SaveBarProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { errors, isSubmitting } = useFormState({ control: draft.form.control });
  const [discarding, setDiscarding] = useState(false);

  const save = submitter(draft.form, async (values) => {
    await onSave(values);
    draft.drop();
    navigation.goBack();
  });

  function discard(): void {
    setDiscarding(false);
    draft.discard();
  }

  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Notice tone="danger" text={errors.root?.message ?? t('common.errors.checkFields')} />
      )}
      {!!waitingFor && <Notice text={waitingFor} />}
      <View className="flex-row gap-2">
        {draft.isDraft && (
          <Button
            variant="outline"
            label={t('ownerTools.discard')}
            onPress={() => setDiscarding(true)}
          />
        )}
        <Button
          needsConnection
          label={t('common.save')}
          loading={isSubmitting}
          disabled={!!waitingFor}
          onPress={save}
          className="grow"
        />
      </View>
      <ConfirmDialog
        destructive
        needsConnection={false}
        open={discarding}
        title={t('ownerTools.discardTitle')}
        confirmLabel={t('ownerTools.discard')}
        onConfirm={discard}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}
