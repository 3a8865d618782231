import type { User } from '@chalet/core/wire/accounts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useChangeAccountMutation } from '../../store/account/endpoints';
import { Avatar } from '../ui/avatar';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { submitter } from '../ui/form';
import { Text } from '../ui/text';
import { NameField } from './name-field';

function RenameDialog({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [changeAccount, { isLoading }] = useChangeAccountMutation();
  const form = useForm({ defaultValues: { name } });
  const save = submitter(form, (change) => changeAccount(change).unwrap().then(onClose));

  return (
    <ConfirmDialog
      title={t('account.editName')}
      confirmLabel={t('common.save')}
      loading={isLoading}
      onConfirm={save}
      onClose={onClose}
    >
      <NameField control={form.control} onSubmit={save} />
    </ConfirmDialog>
  );
}

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [renaming, setRenaming] = useState(false);

  return (
    <Card className="flex-row items-center">
      <Avatar large name={user.name} />
      <View className="flex-1">
        <Text variant="heading">{user.name}</Text>
        <Text variant="label">{format.phone(user.phone)}</Text>
      </View>
      <IconButton
        icon={Pencil}
        variant="ghost"
        label={t('account.editName')}
        onPress={() => setRenaming(true)}
      />
      {renaming && <RenameDialog name={user.name ?? ''} onClose={() => setRenaming(false)} />}
    </Card>
  );
}
