import type { Instant } from '@chalet/core/riyadh-time';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../lib/use-now';
import { Text, type TextProps } from './text';

interface CountdownProps extends Omit<TextProps, 'children'> {
  until: Instant;
  /** Puts the time left into a sentence. */
  wording?: (left: string) => string;
  onEnd?: () => void;
}

/** The time left: "3 h 20 min", and in the last hour "14:32". */
export function Countdown({ until, wording, onEnd, ...props }: CountdownProps): ReactElement {
  const format = useFormat();
  const seconds = Math.max(0, differenceInSeconds(until, useNow(1000), { roundingMethod: 'ceil' }));
  const minutes = Math.floor(seconds / 60);
  const left =
    minutes >= 60
      ? format.duration(minutes)
      : `${minutes}:${String(seconds % 60).padStart(2, '0')}`;

  const ended = seconds === 0;
  const reportEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (ended) reportEnd();
  }, [ended]);

  return (
    <Text role="timer" {...props}>
      {wording ? wording(left) : left}
    </Text>
  );
}
