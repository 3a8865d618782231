import { beyondPaid, splitCredit } from '@chalet/core/booking/ledger';
import { parseAmount } from '@chalet/core/input/number';
import type { Parsed } from '@chalet/core/input/parsed';
import { parseText } from '@chalet/core/input/text';
import { isolate } from '@chalet/core/language';
import { LIMITS } from '@chalet/core/limits';
import { CURRENCY, toHalalas, toMoney, type Halalas } from '@chalet/core/money';
import type { Booking } from '@chalet/core/wire/bookings';
import type { CaseFile } from '@chalet/core/wire/desk';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/use-language';
import { useWide } from '../../../lib/use-wide';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { FormError, FormField, submitter } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { ValueRow } from '../../ui/rows';
import { Checkbox } from '../../ui/toggles';
import { useShortcuts } from '../shortcuts/use-shortcuts';
import { CreditShortcuts } from './credit-shortcuts';
import { useCredit } from './use-credit';

interface CreditDialogProps {
  file: CaseFile;
  booking: Booking;
  creditable: NonNullable<CaseFile['creditable']>;
  onClose: () => void;
}

export function CreditDialog({
  file,
  booking,
  creditable,
  onClose,
}: CreditDialogProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const language = useLanguage();
  const wide = useWide();
  const credit = useCredit(file.thread.id);
  const [insistedSum, setInsistedSum] = useState<Halalas | null>(null);

  const { topic } = file.thread;
  const lng = file.requester.language;
  const likelyReason =
    topic && topic !== 'other'
      ? t('desk.credit.likelyReason', { lng, topic: t(`support.topics.${topic}`, { lng }) })
      : '';
  const form = useForm({ defaultValues: { amount: '', reason: likelyReason } });
  const { isSubmitting, isSubmitted } = form.formState;

  const left = toHalalas(creditable.total);
  const parseSum = (typed: string): Parsed<Halalas> => parseAmount(typed, { max: left });
  const parsed = parseSum(useWatch({ control: form.control, name: 'amount' }));
  const sum = parsed.ok ? parsed.value : 0;
  const { breach, walletPart } = splitCredit(sum, { breach: toHalalas(creditable.breach) });
  const beyond = beyondPaid(sum, {
    paid: toHalalas(booking.paid),
    returned: toHalalas(booking.returned),
  });
  const needsInsisting = sum > 0 && beyond > 0;
  const insisted = sum === insistedSum;

  const submit = submitter(form, async ({ reason }) => {
    if (needsInsisting && !insisted) return;
    await credit({ breach, walletPart }, reason);
    onClose();
  });
  useShortcuts(isSubmitting ? {} : { submit }, 'dialog');

  return (
    <ConfirmDialog
      title={t('desk.credit.title')}
      text={t('desk.credit.upTo', {
        amount: money(left),
        name: isolate(booking.customer.name ?? t('common.deletedAccount')),
      })}
      confirmLabel={
        sum > 0 ? t('desk.credit.confirm', { amount: money(sum) }) : t('desk.credit.action')
      }
      loading={isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <CreditShortcuts
        cost={toHalalas(booking.cost)}
        left={left}
        chosen={sum}
        onChoose={(chosen) => form.setValue('amount', toMoney(chosen), { shouldValidate: true })}
      />
      <FormField
        control={form.control}
        name="amount"
        autoFocus={wide}
        label={t('desk.credit.amount')}
        parse={parseSum}
        inputMode="decimal"
        suffix={CURRENCY[language]}
      />
      {walletPart > 0 && (
        <View className="gap-1 rounded-lg bg-page px-3 py-2">
          <ValueRow label={t('desk.credit.breach')} value={money(breach)} />
          <ValueRow label={t('desk.credit.walletPart')} value={money(walletPart)} />
        </View>
      )}
      {needsInsisting && (
        <Notice
          tone="warning"
          title={t('desk.credit.beyondTitle')}
          text={t('desk.credit.beyond', {
            paid: money(booking.paid),
            returned: money(booking.returned),
            beyond: money(beyond),
          })}
        >
          <Checkbox
            label={t('desk.credit.anyway')}
            checked={insisted}
            onChange={(ticked) => setInsistedSum(ticked ? sum : null)}
            error={isSubmitted && !insisted ? t('desk.credit.tickFirst') : undefined}
          />
        </Notice>
      )}
      <FormField
        selectTextOnFocus
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('desk.credit.reasonHint')}
        parse={(typed) => parseText(typed, LIMITS.reasonLength)}
      />
      <FormError control={form.control} />
    </ConfirmDialog>
  );
}
