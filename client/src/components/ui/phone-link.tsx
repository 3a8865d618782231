import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Icon } from './icon';
import { Text } from './text';
import { toast } from './toast';
import { Touchable } from './touchable';

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const shown = useFormat().phone(phone);
  return (
    <Touchable
      role="link"
      aria-label={t('common.call', { phone: shown })}
      onPress={() => Linking.openURL(`tel:${phone}`).catch(toast.failure)}
      className="min-h-11 flex-row items-center gap-2"
    >
      <Icon as={Phone} size={16} color="link" />
      <Text variant="small" className="font-semibold text-link">
        {shown}
      </Text>
    </Touchable>
  );
}
