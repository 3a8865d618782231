import type { AccountChange, ProfileRequest } from '@chalet/core/wire/accounts';
import { transaction } from '../../config/transaction';
import { conflict, invalid } from '../../errors';
import type { UserModel } from '../../models/user';
import { createOwnerGroup } from '../owners/groups';
import { ownAccount } from './users';

export function completeProfile(
  userId: string,
  { role, name }: ProfileRequest,
): Promise<UserModel> {
  return transaction(async () => {
    const user = await ownAccount(userId, { lock: true });
    if (!user.role && !role) {
      throw invalid('role', { en: 'Choose Customer or Owner.', ar: 'اختر عميلًا أو مالكًا.' });
    }
    if (user.role && role && role !== user.role) {
      throw conflict('role_chosen', {
        en: 'This account already has a role, which cannot be changed.',
        ar: 'لهذا الحساب نوع محدد من قبل، ولا يمكن تغييره.',
      });
    }
    if (!user.role && role === 'owner') await createOwnerGroup(userId, name);
    return user.update({ name, role: user.role ?? role });
  });
}

export function changeAccount(userId: string, change: AccountChange): Promise<UserModel> {
  return transaction(async () => (await ownAccount(userId, { lock: true })).update(change));
}
