import type { City } from '@chalet/core/cities';
import type { Halalas } from '@chalet/core/money';
import type { Day } from '@chalet/core/riyadh-time';
import { DataTypes, Model, type InferAttributes } from 'sequelize';
import { sequelize } from '../config/sequelize';

export class OfferModel extends Model<InferAttributes<OfferModel>> {
  declare id: string;
  declare unitId: string;
  declare percentOff: number;
  declare startsOn: Day;
  declare endsOn: Day;
  /** These two are the unit's, and the database keeps them current. */
  declare city: City;
  declare basePrice: Halalas;
}

OfferModel.init(
  {
    id: { type: DataTypes.UUID, primaryKey: true },
    unitId: DataTypes.UUID,
    percentOff: DataTypes.INTEGER,
    startsOn: DataTypes.DATEONLY,
    endsOn: DataTypes.DATEONLY,
    city: DataTypes.TEXT,
    basePrice: DataTypes.BIGINT,
  },
  { sequelize, tableName: 'offers' },
);
