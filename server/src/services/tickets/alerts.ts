import type { Caller } from '../accounts/caller';
import { listAgents } from '../desk/agents';
import { notifyAbout } from '../threads/notices';
import type { ThreadRecord } from '../threads/records';
import { CAME_BACK, URGENT } from './notices';

function isPressing({ turn, urgency }: ThreadRecord): boolean {
  return turn === 'support' && urgency === 'urgent';
}

function isUnattended(thread: ThreadRecord): boolean {
  return isPressing(thread) && thread.assigneeId === null;
}

/** Reaches agents who are not looking at the queue, where no message would have told them. */
export async function alertDesk(
  before: ThreadRecord,
  thread: ThreadRecord,
  actor: Caller | null,
): Promise<void> {
  if (isUnattended(thread) && !isUnattended(before)) {
    const agents = await listAgents();
    notifyAbout(
      { thread, actor },
      agents.map(({ id }) => id),
      URGENT,
    );
  } else if (!actor && isPressing(thread) && !isPressing(before)) {
    notifyAbout({ thread, actor }, [thread.assigneeId], URGENT);
  } else if (!actor && thread.turn === 'support' && before.turn !== 'support') {
    notifyAbout({ thread, actor }, [thread.assigneeId], CAME_BACK);
  }
}
