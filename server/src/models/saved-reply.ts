import type { Wording } from '@chalet/core/language';
import { DataTypes, Model, type InferAttributes } from 'sequelize';
import { sequelize } from '../config/sequelize';

export class SavedReplyModel extends Model<InferAttributes<SavedReplyModel>> {
  declare id: string;
  declare title: Wording;
  declare text: Wording;
}

SavedReplyModel.init(
  { id: { type: DataTypes.UUID, primaryKey: true }, title: DataTypes.JSONB, text: DataTypes.JSONB },
  { sequelize, tableName: 'saved_replies' },
);
