import { leftToRight } from '@chalet/core/language';
import type { ComplaintSummary } from '@chalet/core/wire/threads';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '../../navigation/use-go';
import { Card } from '../ui/card';
import { Icon, IconTile } from '../ui/icon';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { TYPE_ICONS } from './icons';
import { NextStep } from './next-step';
import { STANDING_TONES, standingOf } from './standing';

/** A booking's complaint, as its customer sees it. */
export function ComplaintCard({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const standing = standingOf(complaint, 'requester');
  const tone = STANDING_TONES[standing];
  return (
    <Card
      onPress={() => go('Ticket', { threadId: complaint.id })}
      className="flex-row items-center"
    >
      <IconTile icon={TYPE_ICONS.complaint} tone={tone} />
      <View className="flex-1 gap-1">
        <Text className="font-bold">
          {t('support.ticket.complaint', { reference: leftToRight(complaint.reference) })}
        </Text>
        <Pill tone={tone} label={t(`support.standings.${standing}`)} />
        <NextStep ticket={complaint} standing={standing} />
      </View>
      <Icon as={ChevronRight} size={18} color="quiet" mirrored />
    </Card>
  );
}
