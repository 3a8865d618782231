import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketFields } from '../../components/support/ticket-fields';
import { TicketSubject } from '../../components/support/ticket-subject';
import { useTicketForm } from '../../components/support/use-ticket-form';
import { Button } from '../../components/ui/button';
import { FormError } from '../../components/ui/form';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import type { ScreenProps } from '../../navigation/routes';

export function NewTicketScreen({ route, navigation }: ScreenProps<'NewTicket'>): ReactElement {
  const { t } = useTranslation();
  const bookingId = route.params?.bookingId ?? null;
  const [uploading, setUploading] = useState(false);
  const { form, submit } = useTicketForm(bookingId, ({ id }) => {
    if (navigation.isFocused()) navigation.replace('Ticket', { threadId: id });
  });
  const { errors, isSubmitting } = form.formState;

  const footer = (
    <>
      <FormError control={form.control} />
      {errors.topic && (
        <Text variant="caption" align="center" className="text-danger">
          {t('common.errors.checkFields')}
        </Text>
      )}
      {uploading && (
        <Text variant="caption" align="center">
          {t('support.form.waitForPhotos')}
        </Text>
      )}
      <Button
        needsConnection
        mirrored
        icon={SendHorizontal}
        label={t('common.send')}
        disabled={uploading}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title={t(bookingId ? 'support.form.report' : 'support.list.newTicket')} footer={footer}>
      <TicketSubject control={form.control} settled={bookingId !== null} />
      <TicketFields form={form} onUploadingChange={setUploading} />
    </Screen>
  );
}
