import type { Offer, OfferRequest } from '@chalet/core/wire/units';
import { createOffer, deleteOffer, editOffer, type OfferChange } from '../services/units/offers';
import type { Call } from './call';

function toOffer({ id, unitId, percentOff, startsOn, endsOn }: Offer): Offer {
  return { id, unitId, percentOff, startsOn, endsOn };
}

export async function create({ caller, input }: Call<OfferRequest>): Promise<Offer> {
  return toOffer(await createOffer(caller, input));
}

export async function edit({ caller, id, input }: Call<OfferChange>): Promise<Offer> {
  return toOffer(await editOffer(caller, id, input));
}

export function remove({ caller, id }: Call): Promise<void> {
  return deleteOffer(caller, id);
}
