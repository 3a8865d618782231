import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { failureOf } from '../../lib/failure';
import { Button } from './button';
import { Card } from './card';
import { IconTile } from './icon';
import { Text } from './text';
import type { Tone } from './tones';

/** A grey block, sized by its class, where content will be. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={cn('rounded-lg bg-border/70 web:animate-pulse', className)} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          <Skeleton className="h-16 w-16" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** What to do next. A button for it goes in the children. */
  text?: string;
}

export function EmptyState({ icon, tone, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <IconTile large icon={icon} tone={tone} />
      <View className="w-full max-w-sm gap-1">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!text && (
          <Text variant="label" align="center">
            {text}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { status, message } = failureOf(error);
  if (status === 404)
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.errors.missing')}
        text={t('common.errors.missingHint')}
      />
    );
  return (
    <EmptyState icon={CloudOff} tone="danger" title={t('common.errors.title')} text={message}>
      <Button variant="outline" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}

export interface Loadable<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data once there is some; until then its skeleton, or its error with Retry. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (!query.error || query.isFetching) return skeleton;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}
