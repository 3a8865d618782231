import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../config/sequelize';

export class OwnerGroupModel extends Model<
  InferAttributes<OwnerGroupModel>,
  InferCreationAttributes<OwnerGroupModel>
> {
  declare id: string;
  declare userId: string;
  declare legalName: string;
  declare description: CreationOptional<string>;
  declare commercialRegNo: CreationOptional<string>;
  declare bankName: CreationOptional<string>;
  /** Empty until the owner takes transfers. */
  declare iban: CreationOptional<string>;
  declare verified: CreationOptional<boolean>;
  declare rating: CreationOptional<number>;
  declare ratingCount: CreationOptional<number>;
}

export type OwnerGroupRow = InferAttributes<OwnerGroupModel>;

OwnerGroupModel.init(
  {
    id: { type: DataTypes.UUID, primaryKey: true },
    userId: DataTypes.UUID,
    legalName: DataTypes.TEXT,
    description: DataTypes.TEXT,
    commercialRegNo: DataTypes.TEXT,
    bankName: DataTypes.TEXT,
    iban: DataTypes.TEXT,
    verified: DataTypes.BOOLEAN,
    rating: DataTypes.DOUBLE,
    ratingCount: DataTypes.INTEGER,
  },
  { sequelize, tableName: 'owner_groups' },
);
