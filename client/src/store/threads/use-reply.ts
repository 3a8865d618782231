import type { Audience } from '@chalet/core/wire/threads';
import { useDraft } from '../drafts/use-draft';
import { useAppDispatch, useAppSelector, useAppStore, useUser } from '../hooks';
import { MOVED_ON, sendMessage } from './delivery';
import { threadsApi } from './endpoints';

interface ReplyDraft {
  text: string;
  photoUrl?: string;
  /** The newest message at the moment the writing began. */
  lastSeenId?: string;
  held?: boolean;
}

export interface Reply extends ReplyDraft {
  setText(text: string): void;
  setPhoto(photoUrl: string | undefined): void;
  /** Takes the text once it has passed its rule. */
  send(text: string): Promise<void>;
  /** Marks the draft as held back by news, which its next send counts as seen. */
  hold(): void;
  clear(): void;
}

const BLANK: ReplyDraft = { text: '' };

/** The message being written. Each audience has its own draft, so a note cannot slip out. */
export function useReply(threadId: string, audience?: Audience): Reply {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const key = `reply:${threadId}:${audience ?? ''}`;
  const [draft, save, clear] = useDraft(key, BLANK);
  const newestId = useAppSelector(
    (state) => threadsApi.endpoints.conversation.select(threadId)(state).data?.messages[0]?.id,
  );
  const canBeHeld = useUser()?.role === 'agent' && audience !== 'internal';
  const lastSeenId = canBeHeld ? (draft.lastSeenId ?? newestId) : undefined;

  // An upload or a send can end long after the render that began it.
  const latest = (): ReplyDraft =>
    (store.getState().drafts.byKey[key] as ReplyDraft | undefined) ?? BLANK;

  function change(edit: Partial<ReplyDraft>): void {
    const next = { ...latest(), lastSeenId, ...edit };
    if (next.text || next.photoUrl) save(next);
    else clear();
  }

  async function send(text: string): Promise<void> {
    const { photoUrl } = draft;
    clear();
    const refusal = await dispatch(
      sendMessage({ threadId, audience, lastSeenId, photoUrl, text: text || undefined }),
    );
    if (refusal?.code !== MOVED_ON) return;
    const typedSince = latest();
    save({
      text: [text, typedSince.text].filter(Boolean).join('\n'),
      photoUrl: photoUrl ?? typedSince.photoUrl,
      held: true,
    });
  }

  return {
    ...draft,
    lastSeenId,
    send,
    clear,
    setText: (text) => change({ text }),
    setPhoto: (photoUrl) => change({ photoUrl }),
    hold: () => change({ held: true, lastSeenId: undefined }),
  };
}
