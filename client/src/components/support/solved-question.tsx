import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGiveFeedbackMutation } from '../../store/threads/endpoints';
import { Button } from '../ui/button';
import { FailureNotice } from '../ui/notice';
import { Text } from '../ui/text';

const ANSWERS = [
  { solved: true, icon: ThumbsUp, label: 'support.feedback.yes' },
  { solved: false, icon: ThumbsDown, label: 'support.feedback.no' },
] as const;

export function SolvedQuestion({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const [answer, { error, isLoading, originalArgs }] = useGiveFeedbackMutation();
  return (
    <View className="gap-2 rounded-xl bg-primary-tint p-3">
      <Text role="heading" aria-level={2} className="font-bold">
        {t('support.feedback.question')}
      </Text>
      <View className="flex-row gap-2">
        {ANSWERS.map(({ solved, icon, label }) => (
          <Button
            key={label}
            small
            needsConnection
            variant="outline"
            icon={icon}
            label={t(label)}
            disabled={isLoading}
            loading={isLoading && originalArgs?.solved === solved}
            onPress={() => answer({ threadId, solved })}
            className="flex-1"
          />
        ))}
      </View>
      <FailureNotice error={error} />
    </View>
  );
}
