import type { OwnerGroupRequest } from '@chalet/core/wire/owners';
import { newId } from '../../config/ids';
import { notFound } from '../../errors';
import { OwnerGroupModel } from '../../models/owner-group';

/** Made with the owner's profile, so that they can add a unit straight after signing in. */
export async function createOwnerGroup(userId: string, name: string): Promise<void> {
  await OwnerGroupModel.create({ id: newId(), userId, legalName: name });
}

export async function findGroup(
  where: { id: string } | { userId: string },
): Promise<OwnerGroupModel> {
  const group = await OwnerGroupModel.findOne({ where });
  if (!group) throw notFound();
  return group;
}

/** A field that is left out keeps its value. An empty one clears it. */
export async function updateGroup(
  userId: string,
  details: OwnerGroupRequest,
): Promise<OwnerGroupModel> {
  const group = await findGroup({ userId });
  return group.update(details);
}
