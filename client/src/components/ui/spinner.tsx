import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../../config/branding';
import { useTheme } from '../../lib/use-theme';

export function Spinner({ color = 'link' }: { color?: ColorToken }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useTheme()[color]} />;
}
