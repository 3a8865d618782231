import { parseCode } from '@chalet/core/input/code';
import { ungrouped } from '@chalet/core/input/digits';
import { addSeconds } from 'date-fns/addSeconds';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { now } from '../../lib/clock';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store/account/endpoints';
import { Button } from '../ui/button';
import { Countdown } from '../ui/countdown';
import { FormError, FormField, submitter } from '../ui/form';
import { toast } from '../ui/toast';

const RESEND_AFTER_SECONDS = 30;

function nextResend(): string {
  return addSeconds(now(), RESEND_AFTER_SECONDS).toISOString();
}

function ResendCode({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [waitUntil, setWaitUntil] = useState<string | null>(nextResend);

  async function resend(): Promise<void> {
    await requestCode({ phone }).unwrap();
    toast.success(t('account.signIn.resent'));
    setWaitUntil(nextResend());
  }

  return waitUntil ? (
    <Countdown
      variant="label"
      until={waitUntil}
      wording={(left) => t('account.signIn.resendIn', { left })}
      onEnd={() => setWaitUntil(null)}
      className="px-3"
    />
  ) : (
    <Button
      small
      variant="ghost"
      label={t('account.signIn.resend')}
      loading={isLoading}
      onPress={() => resend().catch(toast.failure)}
    />
  );
}

interface CodeStepProps {
  phone: string;
  onChangeNumber: () => void;
}

export function CodeStep({ phone, onChangeNumber }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [verifyCode] = useVerifyCodeMutation();
  const form = useForm({ defaultValues: { code: '' } });
  const submit = submitter(form, ({ code }) => verifyCode({ phone, code }).unwrap());

  // Sign-in is outside the navigator, so Android's Back would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeNumber();
      return true;
    });
    return () => back.remove();
  }, [onChangeNumber]);

  return (
    <>
      <FormField
        autoFocus
        leftToRight
        control={form.control}
        name="code"
        parse={parseCode}
        mask={ungrouped}
        label={t('account.signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputClassName="font-bold text-[24px] tracking-[8px]"
        style={{ textAlign: 'center' }}
        onSubmitEditing={submit}
      />
      <FormError control={form.control} onRetry={submit} />
      <Button
        label={t('account.signIn.submit')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      <View className="-mx-3 -my-2 flex-row flex-wrap items-center justify-between">
        <Button
          small
          variant="ghost"
          label={t('account.signIn.changeNumber')}
          onPress={onChangeNumber}
        />
        <ResendCode phone={phone} />
      </View>
    </>
  );
}
