import type { Wording } from '@chalet/core/language';
import type { NotificationTarget } from '@chalet/core/wire/notifications';
import { DataTypes, Model, type InferAttributes } from 'sequelize';
import { sequelize } from '../config/sequelize';

export class NotificationModel extends Model<InferAttributes<NotificationModel>> {
  declare id: string;
  declare userId: string;
  declare type: string;
  declare title: Wording;
  declare body: Wording;
  declare target: NotificationTarget;
  declare readAt: Date | null;
  declare createdAt: Date;
}

NotificationModel.init(
  {
    id: { type: DataTypes.UUID, primaryKey: true },
    userId: DataTypes.UUID,
    type: DataTypes.TEXT,
    title: DataTypes.JSONB,
    body: DataTypes.JSONB,
    target: DataTypes.JSONB,
    readAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'notifications' },
);
