import type { EarlierComplaint } from '@chalet/core/wire/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { Pill } from '../../ui/pill';
import { ValueRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { dotted } from '../../support/ticket-words';
import { FactGroup } from './fact-group';

interface OtherComplaintsProps {
  title: string;
  complaints: EarlierComplaint[];
}

export function OtherComplaints({ title, complaints }: OtherComplaintsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  if (complaints.length === 0) {
    return (
      <View className="border-b border-border px-4 py-2">
        <ValueRow label={title} value={t('desk.facts.none')} />
      </View>
    );
  }
  return (
    <FactGroup title={title} badge={<Pill tone="warning" label={String(complaints.length)} />}>
      {complaints.map(({ id, topic, outcome, unitName, createdAt }) => (
        // It opens on top of this case, so that Back returns here.
        <Touchable
          key={id}
          role="link"
          onPress={() => navigation.push('Case', { threadId: id })}
          className="rounded-lg bg-card px-3 py-2 hover:bg-muted"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="small" className="font-semibold">
              {t(`support.topics.${topic ?? 'other'}`)}
            </Text>
            <Pill
              tone={outcome ? 'info' : 'warning'}
              label={outcome ? t(`support.outcomes.${outcome}`) : t('desk.facts.open')}
            />
          </View>
          <Text variant="caption" numberOfLines={1}>
            {dotted(format.date(createdAt), unitName)}
          </Text>
        </Touchable>
      ))}
    </FactGroup>
  );
}
