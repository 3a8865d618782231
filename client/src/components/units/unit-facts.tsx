import { leftToRight } from '@chalet/core/language';
import type { Unit } from '@chalet/core/wire/units';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ruler from 'lucide-react-native/icons/ruler';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../ui/icon';
import { Text } from '../ui/text';

function KeyFact({
  icon,
  label,
  value,
}: {
  icon: LucideIcon;
  label: string;
  value: string;
}): ReactElement {
  return (
    <View className="w-1/2 flex-row items-center gap-2.5 pe-2">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text variant="small" className="font-bold">
          {value}
        </Text>
      </View>
    </View>
  );
}

/** Size and hours. */
export function UnitFacts({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const { priceUnit, opensAt, closesAt } = unit;
  const open = opensAt === closesAt ? t('units.allDay') : leftToRight(`${opensAt}–${closesAt}`);
  return (
    <View className="flex-row flex-wrap gap-y-3">
      <KeyFact
        icon={Users}
        label={t('units.capacity')}
        value={t(`units.holds.${priceUnit}`, { count: unit.capacity })}
      />
      <KeyFact
        icon={Ruler}
        label={t('units.area')}
        value={t('units.squareMetres', { area: unit.areaM2 })}
      />
      {priceUnit === 'hour' ? (
        <KeyFact icon={Clock} label={t('units.openingHours')} value={open} />
      ) : (
        <>
          <KeyFact icon={DoorOpen} label={t('units.opensAt.day')} value={opensAt} />
          <KeyFact icon={DoorClosed} label={t('units.closesAt.day')} value={closesAt} />
        </>
      )}
    </View>
  );
}
