import { isolate } from '@chalet/core/language';
import type { Message, Step } from '@chalet/core/wire/threads';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Headset from 'lucide-react-native/icons/headset';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Store from 'lucide-react-native/icons/store';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/use-go';
import { useUser } from '../../store/hooks';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { Money } from '../ui/money';
import { Pill } from '../ui/pill';
import { Text, UserText } from '../ui/text';
import type { Tone } from '../ui/tones';

const LOOKS: Record<Step['type'], { icon: LucideIcon; tone: Tone }> = {
  taken: { icon: Headset, tone: 'primary' },
  released: { icon: Users, tone: 'primary' },
  handed_over: { icon: ArrowLeftRight, tone: 'primary' },
  owner_asked: { icon: Store, tone: 'info' },
  receipt_overdue: { icon: Clock, tone: 'warning' },
  reopened: { icon: RotateCw, tone: 'warning' },
  credited: { icon: Wallet, tone: 'success' },
  booking_cancelled: { icon: CalendarX, tone: 'success' },
  resolved: { icon: CircleCheck, tone: 'success' },
  solved: { icon: ThumbsUp, tone: 'success' },
};

function Settlement({
  step,
  time,
}: {
  step: Extract<Step, { amount: unknown }>;
  time: string;
}): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const paidOut = Number(step.amount) > 0;
  const ownWallet = useUser()?.role === 'customer';
  return (
    <Card className="w-full max-w-sm gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...LOOKS[step.type]} />
        <View className="flex-1">
          <Text variant="small" className="font-semibold">
            {t(`support.steps.${step.type}`)}
          </Text>
          {paidOut && (
            <Money signed amount={step.amount} variant="heading" className="text-success" />
          )}
        </View>
        <Text variant="caption" className="self-start">
          {time}
        </Text>
      </View>
      <UserText variant="label">{step.reason}</UserText>
      {paidOut && ownWallet && (
        <Button
          small
          variant="tinted"
          label={t('support.openWallet')}
          onPress={() => go('Wallet')}
        />
      )}
    </Card>
  );
}

/** Something that was done on the case, between its messages. */
export function StepLine({ message, step }: { message: Message; step: Step }): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().time(message.createdAt);
  const name = step.type === 'handed_over' ? step.to.name : message.senderName;
  const words = t(`support.steps.${step.type}`, {
    name: isolate(name ?? t('support.team')),
    outcome: step.type === 'resolved' ? t(`support.outcomes.${step.outcome}`) : '',
  });
  return (
    <View className="items-center pb-1 pt-2.5">
      {'amount' in step ? (
        <Settlement step={step} time={time} />
      ) : (
        <Pill {...LOOKS[step.type]} label={`${words} · ${time}`} />
      )}
    </View>
  );
}
