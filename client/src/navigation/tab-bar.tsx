import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/icon';
import { CountBadge } from '../components/ui/pill';
import { Text } from '../components/ui/text';
import { Touchable } from '../components/ui/touchable';
import { cn } from '../lib/cn';
import { useRole } from '../store/hooks';
import { PLACE_ICONS } from './place-icons';
import { SITE_MAP } from './site-map';
import { useGo } from './use-go';
import { usePlaceCounts } from './use-place-counts';

export function TabBar({ selectedIndex }: { selectedIndex: number }): ReactElement {
  const { t } = useTranslation();
  const role = useRole();
  const go = useGo();
  const insets = useSafeAreaInsets();
  const own = usePlaceCounts();
  // A customer's conversations lie behind Account.
  const behindAccount = role === 'customer' ? (own.Support ?? 0) + (own.Inquiries ?? 0) : 0;
  const counts = { ...own, Account: behindAccount };

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {SITE_MAP[role].tabs.map((place, index) => {
        const selected = index === selectedIndex;
        return (
          <Touchable
            key={place}
            role="tab"
            aria-selected={selected}
            onPress={() => go(place)}
            className="flex-1 flex-col-reverse items-center justify-end gap-0.5 pb-1.5 pt-2"
          >
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className={cn('font-semibold', selected && 'text-link')}
            >
              {t(`common.places.${place}`)}
            </Text>
            <View
              className={cn(
                'h-8 w-14 items-center justify-center overflow-visible rounded-2xl',
                selected ? 'bg-primary-tint' : 'bg-card',
              )}
            >
              <Icon as={PLACE_ICONS[place]} size={22} color={selected ? 'link' : 'quiet'} />
              <CountBadge count={counts[place]} className="absolute -top-1 end-0" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
