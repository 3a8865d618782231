import { UNIT_LIMITS } from '@chalet/core/input/unit';
import { riyadhDay } from '@chalet/core/riyadh-time';
import { checkLastDay } from '@chalet/core/units/date-range';
import type { OfferRequest } from '@chalet/core/wire/units';
import { Op } from 'sequelize';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { conflict, invalid, notFound } from '../../errors';
import { OfferModel } from '../../models/offer';
import type { Caller } from '../accounts/caller';
import { queueBroadcast } from './broadcasts';
import { changeUnit } from './change';

export type OfferChange = Partial<Omit<OfferRequest, 'unitId'>>;

async function checkAndSave(offer: OfferModel): Promise<OfferModel> {
  const lastDay = checkLastDay(offer.startsOn, offer.endsOn);
  if (!lastDay.ok) throw invalid('endsOn', lastDay.problem);
  await offer.save();
  const where = { unitId: offer.unitId, endsOn: { [Op.gte]: riyadhDay(now()) } };
  if ((await OfferModel.count({ where })) > UNIT_LIMITS.offers) {
    throw conflict('too_many_offers', {
      en: `A unit has ${UNIT_LIMITS.offers} running and coming offers at most. Delete one first.`,
      ar: `للوحدة ${UNIT_LIMITS.offers} عرضًا ساريًا أو قادمًا على الأكثر. احذف عرضًا أولًا.`,
    });
  }
  return offer;
}

export function createOffer(owner: Caller, request: OfferRequest): Promise<OfferModel> {
  return changeUnit(owner, request.unitId, async ({ id, city, basePrice, status }) => {
    const offer = await checkAndSave(
      OfferModel.build({ ...request, id: newId(), city, basePrice }),
    );
    if (status === 'active' && offer.endsOn >= riyadhDay(now())) queueBroadcast(id, offer.id);
    return offer;
  });
}

async function findOffer(id: string): Promise<OfferModel> {
  const offer = await OfferModel.findByPk(id);
  if (!offer) throw notFound();
  return offer;
}

export async function editOffer(
  owner: Caller,
  id: string,
  change: OfferChange,
): Promise<OfferModel> {
  const { unitId } = await findOffer(id);
  // Read again under the unit's lock, in case another edit came first.
  return changeUnit(owner, unitId, async () => checkAndSave((await findOffer(id)).set(change)));
}

export async function deleteOffer(owner: Caller, id: string): Promise<void> {
  const offer = await findOffer(id);
  await changeUnit(owner, offer.unitId, () => offer.destroy());
}
