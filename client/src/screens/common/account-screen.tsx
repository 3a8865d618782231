import { LANGUAGES } from '@chalet/core/language';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertSwitches } from '../../components/account/alert-switches';
import { DeleteAccountDialog } from '../../components/account/delete-account-dialog';
import { ProfileCard } from '../../components/account/profile-card';
import { Button } from '../../components/ui/button';
import { Card, Section } from '../../components/ui/card';
import { ChipChoice } from '../../components/ui/chip';
import { LinkRow } from '../../components/ui/rows';
import { Screen } from '../../components/ui/screen';
import { LANGUAGE_NAMES } from '../../i18n/language-names';
import { useLanguage } from '../../i18n/use-language';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { SITE_MAP } from '../../navigation/site-map';
import { useGo } from '../../navigation/use-go';
import { usePlaceCounts } from '../../navigation/use-place-counts';
import { useSignOutMutation } from '../../store/account/endpoints';
import { useAppDispatch, useRole, useUser } from '../../store/hooks';
import { languageChosen } from '../../store/session/slice';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const role = useRole();
  const language = useLanguage();
  const go = useGo();
  const counts = usePlaceCounts();
  const [signOut, signingOut] = useSignOutMutation();
  const [deleting, setDeleting] = useState(false);
  if (!user) return null;

  return (
    <Screen title={t('common.places.Account')}>
      <ProfileCard user={user} />
      <Card className="gap-1 py-3">
        {SITE_MAP[role].more
          .filter((place) => place !== 'Account')
          .map((place) => (
            <LinkRow
              key={place}
              icon={PLACE_ICONS[place]}
              label={t(`common.places.${place}`)}
              count={counts[place]}
              onPress={() => go(place)}
            />
          ))}
      </Card>
      <Section
        card
        title={t('account.language')}
        action={
          <ChipChoice
            hideLabel
            label={t('account.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(chosen) => dispatch(languageChosen(chosen))}
          />
        }
      />
      {role === 'customer' && <AlertSwitches user={user} />}
      <Button
        variant="outline"
        icon={LogOut}
        mirrored
        label={t('account.signOut')}
        loading={signingOut.isLoading}
        onPress={() => signOut()}
      />
      {role !== 'agent' && (
        <Button
          needsConnection
          variant="danger"
          label={t('account.deletion.title')}
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
