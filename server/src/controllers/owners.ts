import type { OwnerGroup, OwnerGroupRequest, OwnerProfile } from '@chalet/core/wire/owners';
import type { OwnerGroupRow } from '../models/owner-group';
import { findGroup, updateGroup } from '../services/owners/groups';
import type { Call } from './call';

export function toOwnerProfile(group: OwnerGroupRow): OwnerProfile {
  return {
    id: group.id,
    legalName: group.legalName,
    description: group.description,
    commercialRegNo: group.commercialRegNo,
    rating: group.rating,
    ratingCount: group.ratingCount,
    verified: group.verified,
    acceptsTransfer: group.iban !== '',
  };
}

export function toOwnerGroup(group: OwnerGroupRow): OwnerGroup {
  const { userId, bankName, iban } = group;
  return { ...toOwnerProfile(group), userId, bankName, iban };
}

export async function profile({ id }: Call<unknown, null>): Promise<OwnerProfile> {
  return toOwnerProfile(await findGroup({ id }));
}

export async function ownGroup({ caller }: Call): Promise<OwnerGroup> {
  return toOwnerGroup(await findGroup({ userId: caller.id }));
}

export async function saveGroup({ caller, input }: Call<OwnerGroupRequest>): Promise<OwnerGroup> {
  return toOwnerGroup(await updateGroup(caller.id, input));
}
