import { parsePhone } from '@chalet/core/input/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { maskPhone } from '../../lib/mask-phone';
import { useRequestCodeMutation } from '../../store/account/endpoints';
import { Button } from '../ui/button';
import { FormError, FormField, submitter, valueOf } from '../ui/form';

interface PhoneStepProps {
  initialPhone: string;
  onCodeSent: (phone: string) => void;
}

export function PhoneStep({ initialPhone, onCodeSent }: PhoneStepProps): ReactElement {
  const { t } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({ defaultValues: { phone: maskPhone(initialPhone) } });

  const submit = submitter(form, async (typed) => {
    const phone = valueOf(parsePhone(typed.phone));
    await requestCode({ phone }).unwrap();
    onCodeSent(phone);
  });

  return (
    <>
      <FormField
        leftToRight
        control={form.control}
        name="phone"
        parse={parsePhone}
        mask={maskPhone}
        icon={Smartphone}
        label={t('account.signIn.phone')}
        placeholder="05X XXX XXXX"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} onRetry={submit} />
      <Button
        label={t('account.signIn.sendCode')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}
