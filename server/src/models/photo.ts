import { DataTypes, Model, type InferAttributes } from 'sequelize';
import { sequelize } from '../config/sequelize';

export class PhotoModel extends Model<InferAttributes<PhotoModel>> {
  declare id: string;
  declare uploaderId: string;
  declare attached: boolean;
  declare createdAt: Date;
}

PhotoModel.init(
  {
    id: { type: DataTypes.UUID, primaryKey: true },
    uploaderId: DataTypes.UUID,
    attached: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'photos' },
);
