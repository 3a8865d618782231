import type { DeskFigures } from '@chalet/core/wire/desk';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { FigureCard } from '../../ui/figure-card';

function orDash(value: number | null, print: (value: number) => string): string {
  return value === null ? '–' : print(value);
}

export function HeadlineFigures({ figures }: { figures: DeskFigures }): ReactElement {
  const { t } = useTranslation();
  const { duration, money } = useFormat();
  const cards = [
    { name: 'open', icon: Inbox, tone: 'primary', value: figures.open },
    {
      name: 'overdue',
      icon: AlarmClock,
      tone: figures.overdue > 0 ? 'danger' : 'success',
      value: figures.overdue,
    },
    {
      name: 'firstReply',
      icon: Timer,
      tone: 'info',
      value: orDash(figures.medianFirstReplyMinutes, duration),
    },
    {
      name: 'resolution',
      icon: CircleCheck,
      tone: 'info',
      value: orDash(figures.medianResolutionMinutes, duration),
    },
    {
      name: 'solved',
      icon: ThumbsUp,
      tone: 'success',
      value: orDash(figures.solvedShare, (share) => `${Math.round(share * 100)}%`),
    },
    { name: 'credited', icon: Wallet, tone: 'warning', value: money(figures.credited) },
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-3">
      {cards.map(({ name, ...card }) => (
        <FigureCard
          key={name}
          label={t(`desk.figures.${name}`)}
          className="md:basis-[30%] md:flex-row md:items-center"
          {...card}
        />
      ))}
    </View>
  );
}
