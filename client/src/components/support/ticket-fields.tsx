import { parseText } from '@chalet/core/input/text';
import { LIMITS } from '@chalet/core/limits';
import { TOPICS, WANTS, type Topic } from '@chalet/core/wire/threads';
import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../store/hooks';
import { PhotoField } from '../photos/photo-field';
import { ChipChoice } from '../ui/chip';
import { FormField } from '../ui/form';
import { Notice } from '../ui/notice';
import { TOPIC_ICONS } from './icons';
import { TileChoice } from './tile-choice';
import type { TicketValues } from './use-ticket-form';

interface TicketFieldsProps {
  form: UseFormReturn<TicketValues>;
  onUploadingChange: (uploading: boolean) => void;
}

/** What every ticket asks, however its type and booking were settled. */
export function TicketFields({ form, onUploadingChange }: TicketFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const type = useWatch({ control, name: 'ticketType' });
  const isComplaint = type === 'complaint';
  const isCustomer = useRole() === 'customer';
  const topic = useController({
    control,
    name: 'topic',
    rules: {
      validate: (value, { ticketType }) =>
        ticketType !== 'complaint' || value !== null || t('support.form.chooseTopic'),
    },
  });
  const photos = useController({ control, name: 'photoUrls' });
  const { field: wanted } = useController({ control, name: 'wanted' });

  function chooseTopic(value: Topic): void {
    topic.field.onChange(value);
    if (form.getValues('text') === '') form.setFocus('text');
  }

  return (
    <>
      {isComplaint && (
        <TileChoice
          label={t('support.form.topic')}
          options={TOPICS.map((value) => ({
            value,
            label: t(`support.topics.${value}`),
            icon: TOPIC_ICONS[value],
          }))}
          value={topic.field.value}
          error={topic.fieldState.error?.message}
          onChange={chooseTopic}
        />
      )}
      {isComplaint && topic.field.value === 'safety' && (
        <Notice tone="danger" title={t('support.form.emergency')} />
      )}
      <FormField
        multiline
        control={control}
        name="text"
        label={t(`support.form.text.${type}`)}
        placeholder={t(`support.form.placeholder.${type}`)}
        parse={(typed) => parseText(typed, LIMITS.messageLength)}
      />
      <PhotoField
        optional
        label={t('photos.label')}
        max={LIMITS.ticketPhotos}
        value={photos.field.value}
        error={photos.fieldState.error?.message}
        onChange={photos.field.onChange}
        onBusyChange={onUploadingChange}
      />
      {isComplaint && isCustomer && (
        <ChipChoice
          optional
          label={t('support.form.wanted')}
          options={WANTS.map((value) => ({ value, label: t(`support.wanted.${value}`) }))}
          value={wanted.value}
          onChange={(value) => wanted.onChange(value === wanted.value ? null : value)}
        />
      )}
    </>
  );
}
