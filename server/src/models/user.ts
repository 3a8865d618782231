import { searchKey } from '@chalet/core/input/search-key';
import type { Language } from '@chalet/core/language';
import type { Role } from '@chalet/core/wire/accounts';
import { DataTypes, Model, type InferAttributes } from 'sequelize';
import { sequelize } from '../config/sequelize';

export class UserModel extends Model<InferAttributes<UserModel>> {
  declare id: string;
  /** Null, like the name, once the account is deleted. */
  declare phone: string | null;
  declare name: string | null;
  declare nameKey: string;
  declare role: Role | null;
  declare language: Language;
  declare notifyNewUnits: boolean;
  declare notifyOffers: boolean;
  declare pushToken: string | null;
  declare createdAt: Date;
  declare deletedAt: Date | null;
}

UserModel.init(
  {
    id: { type: DataTypes.UUID, primaryKey: true },
    phone: DataTypes.TEXT,
    name: {
      type: DataTypes.TEXT,
      set(name: string | null) {
        this.setDataValue('name', name);
        this.setDataValue('nameKey', searchKey(name ?? ''));
      },
    },
    nameKey: DataTypes.TEXT,
    role: DataTypes.TEXT,
    language: DataTypes.TEXT,
    notifyNewUnits: DataTypes.BOOLEAN,
    notifyOffers: DataTypes.BOOLEAN,
    pushToken: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    deletedAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'users' },
);
