import type { User } from '@chalet/core/wire/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeAccountMutation } from '../../store/account/endpoints';
import { useOnline } from '../../store/hooks';
import { Section } from '../ui/card';
import { toast } from '../ui/toast';
import { Switch } from '../ui/toggles';

interface AlertSwitchProps {
  user: User;
  alert: 'notifyNewUnits' | 'notifyOffers';
}

/** Moves at once, and moves back if the save fails. */
function AlertSwitch({ user, alert }: AlertSwitchProps): ReactElement {
  const { t } = useTranslation();
  const [changeAccount, { isLoading, originalArgs }] = useChangeAccountMutation();
  const saving = isLoading ? originalArgs?.[alert] : undefined;
  return (
    <Switch
      label={t(`account.alerts.${alert}`)}
      hint={t(`account.alerts.${alert}Hint`)}
      checked={saving ?? user[alert]}
      disabled={!useOnline()}
      onChange={(checked) =>
        changeAccount({ [alert]: checked })
          .unwrap()
          .catch(toast.failure)
      }
    />
  );
}

export function AlertSwitches({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section card title={t('account.alerts.title')}>
      <AlertSwitch user={user} alert="notifyNewUnits" />
      <AlertSwitch user={user} alert="notifyOffers" />
    </Section>
  );
}
