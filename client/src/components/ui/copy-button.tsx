import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from './button';
import { toast } from './toast';

interface CopyButtonProps {
  value: string;
  /** Names the value for a screen reader: "Copy IBAN". */
  what: string;
  /** Shows those words too, for a value that is not the text beside the button. */
  worded?: boolean;
}

export function CopyButton({ value, what, worded }: CopyButtonProps): ReactElement {
  const { t } = useTranslation();

  async function copy(): Promise<void> {
    if (await setStringAsync(value)) toast.success(t('common.copied'));
  }

  const button = {
    icon: Copy,
    variant: 'ghost',
    label: t('common.copy', { what }),
    onPress: copy,
  } as const;
  return worded ? <Button small className="-me-3" {...button} /> : <IconButton {...button} />;
}
