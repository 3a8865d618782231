import { garden, lockedGate, majlis } from './chalet-scenes';
import { entrance, hall, stage } from './hall-scenes';
import { goal, pitch, pitchAbove } from './pitch-scenes';
import { emptyPool, pool } from './pool-scenes';
import { receipt } from './receipt';
import { gradients, settingOf } from './setting';
import { canvas, cycle, mirror, type Art } from './svg';

const PAINTERS = {
  pool,
  majlis,
  garden,
  pitch,
  pitch_above: pitchAbove,
  goal,
  hall,
  stage,
  entrance,
  empty_pool: emptyPool,
  locked_gate: lockedGate,
  receipt,
};

export type Scene = keyof typeof PAINTERS;
export const SCENES = Object.keys(PAINTERS) as Scene[];

/**
 * An SVG of 1200 by 800, or 800 by 1200 for a receipt. Scenes of one variant show the same place.
 * `variant % 6` picks the backdrop: Riyadh, the Red Sea, Asir, AlUla, dunes or a palm oasis.
 * `variant % 5` picks the hour: dusk, noon, night, sunset or morning.
 */
export function drawPicture(scene: Scene, variant: number): string {
  const setting = settingOf(variant);
  const art = [gradients(setting), PAINTERS[scene](setting)];
  if (scene === 'receipt') return canvas(800, 1200, art);
  // Neighbours face opposite ways, as does a backdrop when it next comes round.
  return canvas(1200, 800, cycle<Art>([art, mirror(600, art)], variant + Math.floor(variant / 6)));
}
