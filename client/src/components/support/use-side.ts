import type { Thread } from '@chalet/core/wire/threads';
import { useUser } from '../../store/hooks';

/** Whether the reader started the thread, or is the owner who is asked in it. */
export function useSide(thread: Thread | undefined): 'requester' | 'owner' {
  return useUser()?.id === thread?.customerId ? 'requester' : 'owner';
}
