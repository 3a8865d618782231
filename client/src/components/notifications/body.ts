import { isolate } from '@chalet/core/language';
import type { Notification } from '@chalet/core/wire/notifications';
import { keepOrder } from '../../i18n/keep-order';

/** A quoted message runs in the direction of its own script, whatever the reader's language. */
export function bodyOf({ type, body }: Notification): string {
  return type.endsWith('_message') ? isolate(keepOrder(body)) : keepOrder(body);
}
