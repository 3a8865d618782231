import { isolate } from '@chalet/core/language';
import type { Thread } from '@chalet/core/wire/threads';
import type { TFunction } from 'i18next';

/** A complaint's topic, or else the kind of ticket. */
export function subjectOf(t: TFunction, { topic, ticketType }: Thread): string {
  return topic ? t(`support.topics.${topic}`) : t(`support.types.${ticketType ?? 'question'}`);
}

/** Short facts on one line, which keep their order whatever script each is in. */
export function dotted(...parts: (string | null)[]): string {
  return parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ');
}
