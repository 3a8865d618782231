import { isolate } from '@chalet/core/language';
import type { Thread } from '@chalet/core/wire/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { NextStep } from './next-step';
import { STANDING_TONES, standingOf } from './standing';
import { useSide } from './use-side';

/** Whose turn it is, who handles the ticket and when the reply is due. */
export function TicketStatus({ ticket }: { ticket: Thread }): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(ticket, useSide(ticket));
  const handler = ticket.assigneeName
    ? t('support.ticket.handledBy', { name: isolate(ticket.assigneeName) })
    : standing === 'support' && t('support.ticket.unassigned');
  return (
    <View role="status" aria-label={t('support.ticket.status')} className="gap-1 px-4 pb-2.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Pill tone={STANDING_TONES[standing]} label={t(`support.standings.${standing}`)} />
        {!!handler && (
          <Text variant="caption" className="shrink">
            {handler}
          </Text>
        )}
      </View>
      <NextStep ticket={ticket} standing={standing} />
    </View>
  );
}
