import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NameField } from '../../components/account/name-field';
import { AuthPage } from '../../components/auth/auth-page';
import { ROLE_ICONS } from '../../components/auth/role-icons';
import { Button } from '../../components/ui/button';
import { submitter } from '../../components/ui/form';
import { RadioOption } from '../../components/ui/toggles';
import {
  useCreateProfileMutation,
  useMeQuery,
  useSignOutMutation,
} from '../../store/account/endpoints';
import { useRole } from '../../store/hooks';

const CHOICES = ['customer', 'owner'] as const;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const isAgent = useRole() === 'agent';
  const [role, setRole] = useState<(typeof CHOICES)[number]>('customer');
  const [createProfile] = useCreateProfileMutation();
  const [signOut] = useSignOutMutation();
  const form = useForm({ defaultValues: { name: '' } });
  const submit = submitter(form, ({ name }) =>
    createProfile(isAgent ? { name } : { role, name }).unwrap(),
  );
  // The profile may exist already, made on another device or with its answer lost.
  useMeQuery();

  return (
    <AuthPage
      title={t('account.profile.title')}
      lead={t(isAgent ? 'account.profile.agentLead' : 'account.profile.lead')}
    >
      {!isAgent && (
        <View role="radiogroup" aria-label={t('account.profile.role')} className="gap-2">
          {CHOICES.map((choice) => (
            <RadioOption
              key={choice}
              icon={ROLE_ICONS[choice]}
              label={t(`account.roles.${choice}`)}
              hint={t(`account.profile.${choice}`)}
              selected={choice === role}
              onPress={() => setRole(choice)}
            />
          ))}
        </View>
      )}
      <NameField control={form.control} onSubmit={submit} />
      <Button label={t('common.continue')} loading={form.formState.isSubmitting} onPress={submit} />
      <Button
        small
        variant="ghost"
        label={t('account.profile.otherNumber')}
        onPress={() => signOut()}
        className="-my-2"
      />
    </AuthPage>
  );
}
