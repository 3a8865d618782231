import { CITIES } from '@chalet/core/cities';
import { toHalalas } from '@chalet/core/money';
import { plusDays, type Day } from '@chalet/core/riyadh-time';
import sharp from 'sharp';
import { settings } from '../../src/config/settings';
import type { Caller } from '../../src/services/accounts/caller';
import { completeProfile } from '../../src/services/accounts/profile';
import { enrol } from '../../src/services/accounts/users';
import { updateGroup } from '../../src/services/owners/groups';
import { storePhoto } from '../../src/services/photos/upload';
import { approveUnit } from '../../src/services/units/approvals';
import { createUnit } from '../../src/services/units/editing';
import { createOffer } from '../../src/services/units/offers';
import type { UnitRow } from '../../src/services/units/read';
import { PEOPLE, SAMPLE_AGENTS, type PersonKey, type SampleAccount } from './accounts';
import { GROUPS } from './groups';
import { KINDS } from './kinds';
import { LISTINGS, OFFERS, type UnitKey } from './listings';
import { drawPicture, type Scene } from './pictures/draw-picture';

/** The people and units that the sample stories are about. */
export interface World {
  today: Day;
  agent: Caller;
  people: Record<PersonKey, Caller>;
  units: Record<UnitKey, UnitRow>;
}

async function signUp({ phone, language, name, role }: SampleAccount): Promise<Caller> {
  const { id } = await enrol(phone, language);
  await completeProfile(id, { name, role: role === 'agent' ? undefined : role });
  return { id, name, role };
}

export async function uploadPicture(by: Caller, scene: Scene, unit: UnitKey): Promise<string> {
  const [, , , , , , variant] = LISTINGS[unit];
  const picture = sharp(Buffer.from(drawPicture(scene, variant))).jpeg({ quality: 95 });
  return storePhoto(by.id, await picture.toBuffer());
}

export async function listUnit(key: UnitKey, people: World['people']): Promise<UnitRow> {
  const [category, owner, city, riyals, areaM2, capacity, variant, name] = LISTINGS[key];
  const { scenes, amenities, description, policy, cancelTiers, hours } = KINDS[category];
  const { language } = PEOPLE[owner];
  // Chalets differ by their setting, while pitches and halls would look alike on one scene.
  const lead = category === 'chalet' ? 0 : Object.keys(LISTINGS).indexOf(key) % scenes.length;
  const ordered = [...scenes.slice(lead), ...scenes.slice(0, lead)];
  return createUnit(people[owner], {
    category,
    name,
    city,
    areaM2,
    capacity,
    cancelTiers,
    ...hours,
    lat: CITIES[city].lat,
    lng: CITIES[city].lng,
    address: {
      ar: `طريق الملك فهد، مخرج ${variant + 1}`,
      en: `King Fahd Road, Exit ${variant + 1}`,
    }[language],
    basePrice: toHalalas(String(riyals)),
    description: description[language],
    policyText: policy[language],
    amenities: amenities.slice(0, amenities.length - (variant % 4)),
    photos: await Promise.all(ordered.map((scene) => uploadPicture(people[owner], scene, key))),
  });
}

export async function buildWorld(today: Day): Promise<World> {
  const [lead, colleague] = SAMPLE_AGENTS;
  const agent = await signUp({ ...lead, phone: settings.AGENT_PHONES[0] ?? lead.phone });
  if (settings.AGENT_PHONES[1] === colleague.phone) await signUp(colleague);

  const world = { today, agent, people: {}, units: {} } as World;
  const everyone = Object.keys(PEOPLE) as PersonKey[];
  for (const key of everyone) {
    const group = GROUPS[key];
    if (!group) continue;
    world.people[key] = await signUp(PEOPLE[key]);
    await updateGroup(world.people[key].id, group);
  }
  for (const key of Object.keys(LISTINGS) as UnitKey[]) {
    if (key === 'awaitingApproval') continue; // Its owner lists it on the last day.
    world.units[key] = await listUnit(key, world.people);
    await approveUnit(agent, world.units[key].id);
  }
  for (const [key, percentOff, daysLeft] of OFFERS) {
    const [, owner] = LISTINGS[key];
    const days = { startsOn: today, endsOn: plusDays(today, daysLeft) };
    await createOffer(world.people[owner], { unitId: world.units[key].id, percentOff, ...days });
  }
  // Customers join last, or each would start with a notification for every unit.
  for (const key of everyone) world.people[key] ??= await signUp(PEOPLE[key]);
  return world;
}
