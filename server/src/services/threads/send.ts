import { parseText } from '@chalet/core/input/text';
import { LIMITS } from '@chalet/core/limits';
import type { MessageRequest } from '@chalet/core/wire/threads';
import { accountDeleted, forbidden, invalid } from '../../errors';
import type { Caller } from '../accounts/caller';
import { refuseIfDeleted } from '../accounts/users';
import { attachPhotos } from '../photos/attach';
import { progressFor, refuseIfMovedOn } from '../tickets/progress';
import { changeThread, type NewMessage, type ThreadChange } from './change';
import { findSent, type MessageRecord } from './messages';
import { notifyOfMessage } from './notices';
import { isPhotoShownTo } from './photo-access';

export interface Sent {
  message: MessageRecord;
  /** Its `clientId` was already stored, so nothing happened this time. */
  isRepeat: boolean;
}

/** Posts the actor's words, with all that follows from them. */
export function write(change: ThreadChange, content: NewMessage): MessageRecord {
  const answers =
    change.thread.kind === 'ticket' ? progressFor(change, content.audience) : undefined;
  const message = change.post({ ...content, answers });
  notifyOfMessage(change, message);
  return message;
}

function refuseIfEmpty({ text = '', photoUrl }: MessageRequest): void {
  const words = parseText(text, LIMITS.messageLength);
  if (!words.ok && !photoUrl) throw invalid('text', words.problem);
}

export async function sendMessage(
  sender: Caller,
  threadId: string,
  request: MessageRequest,
): Promise<Sent> {
  const { text, photoUrl, clientId, lastSeenId } = request;
  refuseIfEmpty(request);
  return changeThread(sender, threadId, async (change) => {
    const allowed = change.actorSeat?.audiences ?? [];
    const audience = request.audience ?? allowed[0];
    if (!audience || !allowed.includes(audience)) throw forbidden();

    const stored = clientId && (await findSent(sender, threadId, clientId));
    if (stored) return { message: stored, isRepeat: true };

    const { kind, status, ownerId } = change.thread;
    if (kind === 'inquiry' && status === 'resolved') throw accountDeleted();
    if (audience === 'owner' && ownerId) await refuseIfDeleted(ownerId);
    await refuseIfMovedOn(change, lastSeenId);
    if (photoUrl && !(await isPhotoShownTo(sender, photoUrl, threadId))) {
      await attachPhotos([photoUrl], sender.id, 'photoUrl');
    }
    return { message: write(change, { audience, text, photoUrl, clientId }), isRepeat: false };
  });
}
