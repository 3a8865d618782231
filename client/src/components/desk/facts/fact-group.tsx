import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface FactGroupProps extends PropsWithChildren {
  title: string;
  /** Stays in view when the group is folded. */
  badge?: ReactNode;
}

export function FactGroup({ title, badge, children }: FactGroupProps): ReactElement {
  const [open, setOpen] = useState(true);
  return (
    <View role="group" aria-label={title} className="border-b border-border">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-2 px-4"
      >
        <Text variant="small" className="flex-1 font-bold">
          {title}
        </Text>
        {badge}
        <Icon as={open ? ChevronUp : ChevronDown} size={16} color="quiet" />
      </Touchable>
      {open && <View className="gap-2 px-4 pb-3">{children}</View>}
    </View>
  );
}
