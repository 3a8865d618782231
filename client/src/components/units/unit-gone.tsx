import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';

/** Where an old link or notification leads once its unit is hidden or deleted. */
export function UnitGone(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('units.title')}>
      <EmptyState icon={EyeOff} title={t('units.gone')}>
        <Button label={t('units.findAnother')} onPress={() => navigation.popTo('Search')} />
      </EmptyState>
    </Screen>
  );
}
