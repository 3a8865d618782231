import { ROLES, type ServerConfig } from '@chalet/core/wire/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store/account/endpoints';
import { Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';
import { Touchable } from '../ui/touchable';
import { ROLE_ICONS } from './role-icons';

interface SampleAccountsProps {
  accounts: ServerConfig['sampleAccounts'];
  code: string;
}

export function SampleAccounts({ accounts, code }: SampleAccountsProps): ReactElement | null {
  const { t } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const [entering, setEntering] = useState<string | null>(null);
  const oneOfEach = ROLES.flatMap(
    (role) => accounts.find((account) => account.role === role) ?? [],
  );
  if (oneOfEach.length === 0) return null;

  async function enter(phone: string): Promise<void> {
    setEntering(phone);
    try {
      await requestCode({ phone }).unwrap();
      await verifyCode({ phone, code }).unwrap();
    } catch (error) {
      toast.failure(error);
      setEntering(null);
    }
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Divider className="flex-1" />
        <Text variant="caption" className="shrink">
          {t('account.signIn.samples')}
        </Text>
        <Divider className="flex-1" />
      </View>
      <View className="flex-row gap-2">
        {oneOfEach.map(({ role, phone }) => (
          <Touchable
            key={role}
            disabled={entering !== null}
            onPress={() => enter(phone)}
            className="flex-1 items-center gap-1 rounded-lg border border-outline px-1 pb-2 pt-3 hover:bg-primary-tint"
          >
            {entering === phone ? <Spinner /> : <Icon as={ROLE_ICONS[role]} color="link" />}
            <Text variant="small" align="center" className="font-semibold">
              {t(`account.roles.${role}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}
