import type { CaseFile } from '@chalet/core/wire/desk';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../../lib/cn';
import { useKeyboardOpen } from '../../../lib/use-keyboard-open';
import { Button } from '../../ui/button';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { CaseFacts } from '../facts/case-facts';
import { TicketPills } from '../ticket-pills';
import { dotted, subjectOf } from '../../support/ticket-words';
import { ActionTile } from './action-tile';
import { CaseActions } from './case-actions';
import { CaseConversation } from './case-conversation';
import { useFactsBeside } from './use-facts-beside';

const HIDDEN = { display: 'none' } as const;

const FLIPS = {
  details: { icon: MessagesSquare, to: 'conversation' },
  conversation: { icon: ClipboardList, to: 'details' },
} as const;

export interface CaseViewProps {
  file: CaseFile;
  back?: ReactNode;
  /** After "Resolve and next", with the ticket taken if there was one. */
  onMoveOn: (nextId: string | undefined) => void;
}

export function CaseView({ file, back, onMoveOn }: CaseViewProps): ReactElement {
  const { t } = useTranslation();
  const { thread, booking, requester } = file;
  const beside = useFactsBeside();
  const [side, setSide] = useState<keyof typeof FLIPS>('conversation');
  const cramped = useKeyboardOpen() && !beside;
  const flip = FLIPS[side];
  const factsInstead = !beside && side === 'details';

  return (
    <View role="region" aria-label={t('desk.case.title')} className="flex-1">
      <View
        className={cn('border-b border-border bg-card', beside && 'flex-row items-center pe-3')}
      >
        <View
          className={cn(
            'min-h-14 flex-row items-center gap-1 pe-3',
            beside && 'min-h-16 flex-1',
            back ? 'ps-1' : 'ps-4',
          )}
          style={cramped && HIDDEN}
        >
          {back}
          <View className="flex-1">
            <Text role="heading" aria-level={back ? 1 : 2} numberOfLines={1} className="font-bold">
              {requester.name ?? t('common.deletedAccount')}
            </Text>
            <Text selectable variant="caption" numberOfLines={1}>
              {dotted(thread.reference, subjectOf(t, thread), thread.unitName)}
            </Text>
          </View>
        </View>
        <View className={cn('flex-row', beside && 'gap-2')}>
          {!beside && (
            <ActionTile
              icon={flip.icon}
              label={t(`desk.case.${flip.to}`)}
              onPress={() => setSide(flip.to)}
            />
          )}
          <CaseActions file={file} onMoveOn={onMoveOn} />
        </View>
      </View>
      <View className="flex-1 flex-row">
        <View className="flex-1" style={factsInstead && HIDDEN}>
          <View
            className="flex-row flex-wrap gap-1.5 border-b border-border px-4 py-2"
            style={cramped && HIDDEN}
          >
            <TicketPills ticket={thread} />
            {requester.role === 'owner' && <Pill tone="info" label={t('desk.case.fromOwner')} />}
            {thread.wanted && <Pill tone="primary" label={t(`desk.case.wants.${thread.wanted}`)} />}
          </View>
          {!beside && booking?.actions.includes('confirm') && (
            <Button
              small
              variant="tinted"
              label={t('desk.case.decideReceipt')}
              onPress={() => setSide('details')}
              className="rounded-none"
            />
          )}
          <CaseConversation file={file} />
        </View>
        {beside && <View className="w-px bg-border" />}
        {(beside || factsInstead) && (
          <View className={beside ? 'w-[300px] 2xl:w-96' : 'flex-1'}>
            <CaseFacts file={file} />
          </View>
        )}
      </View>
    </View>
  );
}
