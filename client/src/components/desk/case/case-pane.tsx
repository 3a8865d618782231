import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCaseFileQuery } from '../../../store/desk/endpoints';
import { answerOnly, nothing } from '../../../store/select-result';
import { useConversationQuery } from '../../../store/threads/endpoints';
import { QueryState, SkeletonCards } from '../../ui/states';
import { CaseView, type CaseViewProps } from './case-view';

export function CasePane({
  threadId,
  ...view
}: Omit<CaseViewProps, 'file'> & { threadId: string }): ReactElement {
  const query = useCaseFileQuery(threadId, { selectFromResult: answerOnly });
  // Asked for now, so that the messages do not wait for the case.
  useConversationQuery(threadId, { selectFromResult: nothing });
  return (
    <View className="flex-1">
      {!query.currentData && view.back}
      <QueryState
        query={query}
        skeleton={
          <View className="p-4">
            <SkeletonCards />
          </View>
        }
      >
        {(file) => <CaseView key={threadId} file={file} {...view} />}
      </QueryState>
    </View>
  );
}
