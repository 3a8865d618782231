import { LIMITS } from '@chalet/core/limits';
import type { SavedReplyRequest } from '@chalet/core/wire/desk';
import { newId } from '../../config/ids';
import { conflict, notFound } from '../../errors';
import { SavedReplyModel } from '../../models/saved-reply';
import { publishChanges } from '../../realtime/bus';

// All of them fit one page, so the composer can offer them without asking again.
const MOST_REPLIES = LIMITS.largestPageSize;

function tellAgents(): void {
  publishChanges('agents', [{ kind: 'desk' }]);
}

export function listSavedReplies(): Promise<SavedReplyModel[]> {
  return SavedReplyModel.findAll({ order: ['id'] });
}

export async function addSavedReply(request: SavedReplyRequest): Promise<SavedReplyModel> {
  if ((await SavedReplyModel.count()) >= MOST_REPLIES) {
    throw conflict('too_many_replies', {
      en: `The limit is ${MOST_REPLIES} saved replies. Delete one first.`,
      ar: `الحد الأقصى ${MOST_REPLIES} رد محفوظ. احذف واحدًا أولًا.`,
    });
  }
  const reply = await SavedReplyModel.create({ id: newId(), ...request });
  tellAgents();
  return reply;
}

export async function editSavedReply(
  id: string,
  request: SavedReplyRequest,
): Promise<SavedReplyModel> {
  const [, [reply]] = await SavedReplyModel.update(request, { where: { id }, returning: true });
  if (!reply) throw notFound();
  tellAgents();
  return reply;
}

export async function deleteSavedReply(id: string): Promise<void> {
  if ((await SavedReplyModel.destroy({ where: { id } })) === 0) throw notFound();
  tellAgents();
}
