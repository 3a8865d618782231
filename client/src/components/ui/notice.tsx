import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { failureOf } from '../../lib/failure';
import { useAnnouncement } from '../../lib/use-announcement';
import { useOnline } from '../../store/hooks';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  text?: string;
  onRetry?: () => unknown;
  className?: string;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  text,
  onRetry,
  className,
  children,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const colors = TONES[tone];
  useAnnouncement(tone === 'danger' ? (text ?? title) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={cn('flex-row gap-2.5 rounded-lg p-3', colors.fill, className)}
    >
      <Icon as={icon ?? ICONS[tone] ?? Info} size={18} color={colors.ink} className="mt-0.5" />
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="small" className={cn('font-bold', colors.text)}>
            {title}
          </Text>
        )}
        {!!text && <Text variant="small">{text}</Text>}
        {children}
        {onRetry && (
          <Button
            small
            variant="outline"
            label={t('common.retry')}
            onPress={() => onRetry()}
            className="mt-1.5 self-start"
          />
        )}
      </View>
    </View>
  );
}

interface FailureNoticeProps {
  error: unknown;
  onRetry?: () => unknown;
}

/** Why a call failed. Draws nothing while there is no error. */
export function FailureNotice({ error, onRetry }: FailureNoticeProps): ReactElement | null {
  return error ? <Notice tone="danger" text={failureOf(error).message} onRetry={onRetry} /> : null;
}

/** Draws nothing while online. `Screen` and `Dialog` show it by themselves. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('common.offline.title')}
      text={t('common.offline.notice')}
      className="rounded-none px-4 py-2"
    />
  );
}
