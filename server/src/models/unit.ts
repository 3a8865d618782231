import type { City } from '@chalet/core/cities';
import type { Halalas } from '@chalet/core/money';
import type { Day, HourOfDay } from '@chalet/core/riyadh-time';
import type { CancelTier, Category, UnitStatus } from '@chalet/core/wire/units';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../config/sequelize';

export class UnitModel extends Model<
  InferAttributes<UnitModel>,
  InferCreationAttributes<UnitModel>
> {
  declare id: string;
  declare ownerGroupId: string;
  declare category: Category;
  declare name: string;
  /** The name with its spelling variants folded, for search. */
  declare nameKey: string;
  declare description: CreationOptional<string>;
  declare address: CreationOptional<string>;
  declare city: City;
  declare lat: number;
  declare lng: number;
  declare areaM2: number;
  declare capacity: number;
  declare amenities: CreationOptional<string[]>;
  declare photos: CreationOptional<string[]>;
  declare basePrice: Halalas;
  declare policyText: string;
  declare cancelTiers: CancelTier[];
  declare blackoutDates: CreationOptional<Day[]>;
  declare opensAt: HourOfDay;
  declare closesAt: HourOfDay;
  declare termsVersion: CreationOptional<number>;
  declare status: UnitStatus;
  declare sentBackReason: string | null;
  declare approvedAt: Date | null;
  /** A deleted unit keeps its row, hidden, for the bookings, reviews and tickets that name it. */
  declare deletedAt: Date | null;
  declare createdAt: Date;
}

UnitModel.init(
  {
    id: { type: DataTypes.UUID, primaryKey: true },
    ownerGroupId: DataTypes.UUID,
    category: DataTypes.TEXT,
    name: DataTypes.TEXT,
    nameKey: DataTypes.TEXT,
    description: DataTypes.TEXT,
    address: DataTypes.TEXT,
    city: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    areaM2: DataTypes.INTEGER,
    capacity: DataTypes.INTEGER,
    amenities: DataTypes.ARRAY(DataTypes.TEXT),
    photos: DataTypes.ARRAY(DataTypes.TEXT),
    basePrice: DataTypes.BIGINT,
    policyText: DataTypes.TEXT,
    cancelTiers: DataTypes.JSONB,
    blackoutDates: DataTypes.ARRAY(DataTypes.TEXT),
    opensAt: DataTypes.TEXT,
    closesAt: DataTypes.TEXT,
    termsVersion: DataTypes.INTEGER,
    status: DataTypes.TEXT,
    sentBackReason: DataTypes.TEXT,
    approvedAt: DataTypes.DATE,
    deletedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'units' },
);
