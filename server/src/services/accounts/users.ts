import type { Language } from '@chalet/core/language';
import { Transaction } from 'sequelize';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { settings } from '../../config/settings';
import { query, sql } from '../../config/sql';
import { accountDeleted, unauthorized } from '../../errors';
import { UserModel } from '../../models/user';

/** The account of this number, made now if there is none. */
export async function enrol(phone: string, language: Language): Promise<UserModel> {
  const role = settings.AGENT_PHONES.includes(phone) ? 'agent' : null;
  await query(sql`
    INSERT INTO users (id, phone, role, language, created_at)
    VALUES (${newId()}, ${phone}, ${role}, ${language}, ${now()})
    ON CONFLICT (phone) DO UPDATE SET language = excluded.language`);
  return UserModel.findOne({ where: { phone }, rejectOnEmpty: true });
}

/** The caller's own account, which another of their devices may have just deleted. */
export async function ownAccount(id: string, { lock = false } = {}): Promise<UserModel> {
  const user = await UserModel.findOne({
    where: { id, deletedAt: null },
    lock: lock && Transaction.LOCK.NO_KEY_UPDATE,
  });
  if (!user) throw unauthorized();
  return user;
}

export async function refuseIfDeleted(id: string): Promise<void> {
  if ((await UserModel.count({ where: { id, deletedAt: null } })) === 0) throw accountDeleted();
}
