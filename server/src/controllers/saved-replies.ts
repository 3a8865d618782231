import type { Page } from '@chalet/core/wire/common';
import type { SavedReply, SavedReplyRequest } from '@chalet/core/wire/desk';
import {
  addSavedReply,
  deleteSavedReply,
  editSavedReply,
  listSavedReplies,
} from '../services/desk/saved-replies';
import type { Call } from './call';

function toSavedReply({ id, title, text }: SavedReply): SavedReply {
  return { id, title, text };
}

export async function list(): Promise<Page<SavedReply>> {
  return { items: (await listSavedReplies()).map(toSavedReply), nextCursor: null };
}

export async function add({ input }: Call<SavedReplyRequest>): Promise<SavedReply> {
  return toSavedReply(await addSavedReply(input));
}

export async function edit({ id, input }: Call<SavedReplyRequest>): Promise<SavedReply> {
  return toSavedReply(await editSavedReply(id, input));
}

export function remove({ id }: Call): Promise<void> {
  return deleteSavedReply(id);
}
