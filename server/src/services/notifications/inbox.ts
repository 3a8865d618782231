import type { Page } from '@chalet/core/wire/common';
import { Op } from 'sequelize';
import { now } from '../../config/clock';
import { NotificationModel } from '../../models/notification';
import { publishChanges } from '../../realtime/bus';
import { keyset, type Paging } from '../paging';

const newestFirst = keyset('notifications', (row: NotificationModel) => [row.createdAt, row.id]);

export async function listNotifications(
  userId: string,
  { cursor, limit }: Paging,
): Promise<Page<NotificationModel>> {
  const [createdAt, id] = newestFirst.after(cursor) ?? [];
  const older = createdAt && {
    createdAt: { [Op.lte]: createdAt },
    [Op.or]: [{ createdAt: { [Op.lt]: createdAt } }, { id: { [Op.lt]: id } }],
  };
  const rows = await NotificationModel.findAll({
    where: { userId, ...older },
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: limit + 1,
  });
  return newestFirst.page(rows, limit);
}

/** With no ids, all of the user's. */
export async function markNotificationsRead(userId: string, ids?: string[]): Promise<void> {
  const [marked] = await NotificationModel.update(
    { readAt: now() },
    { where: { userId, readAt: null, ...(ids && { id: ids }) } },
  );
  if (marked > 0) publishChanges([userId], [{ kind: 'notification' }]);
}

export function countUnreadNotifications(userId: string): Promise<number> {
  return NotificationModel.count({ where: { userId, readAt: null } });
}

export async function clearNotifications(userId: string): Promise<void> {
  await NotificationModel.destroy({ where: { userId } });
}
