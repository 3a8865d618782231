import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/button';
import { useShortcuts } from '../shortcuts/use-shortcuts';
import { useTakeNext } from './use-take-next';

interface TakeNextButtonProps extends Pick<ButtonProps, 'small' | 'variant'> {
  onTaken: (threadId: string) => void;
}

export function TakeNextButton({ onTaken, ...look }: TakeNextButtonProps): ReactElement {
  const { t } = useTranslation();
  const [takeNext, taking] = useTakeNext();

  async function take(): Promise<void> {
    const threadId = await takeNext();
    if (threadId) onTaken(threadId);
  }

  useShortcuts(taking ? {} : { takeNext: take });
  return (
    <Button
      needsConnection
      icon={ArrowDownToLine}
      label={t('desk.queue.takeNext')}
      loading={taking}
      onPress={take}
      {...look}
    />
  );
}
