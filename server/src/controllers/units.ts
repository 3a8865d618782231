import type { Page, ReasonRequest } from '@chalet/core/wire/common';
import type { Approval, Unit, UnitSummary } from '@chalet/core/wire/units';
import type { Caller } from '../services/accounts/caller';
import { mapPage, type Paging } from '../services/paging';
import { approveUnit, listApprovals, sendUnitBack } from '../services/units/approvals';
import {
  createUnit,
  deleteUnit,
  editUnit,
  hideUnit,
  showUnit,
  type UnitInput,
} from '../services/units/editing';
import { listOwnUnits, readUnit } from '../services/units/read';
import { searchUnits, type Search } from '../services/units/search';
import type { Call } from './call';
import { toOwnerGroup } from './owners';
import { toUnit, toUnitSummary } from './unit-answers';

export async function search({ input }: Call<Search, null>): Promise<Page<UnitSummary>> {
  return mapPage(await searchUnits(input), toUnitSummary);
}

export async function own({ caller, input }: Call<Paging>): Promise<Page<UnitSummary>> {
  return mapPage(await listOwnUnits(caller, input), toUnitSummary);
}

export async function detail({ caller, id }: Call<unknown, Caller | null>): Promise<Unit> {
  return toUnit(await readUnit(caller, id));
}

export async function create({ caller, input }: Call<UnitInput>): Promise<Unit> {
  return toUnit(await createUnit(caller, input));
}

export async function edit({ caller, id, input }: Call<Partial<UnitInput>>): Promise<Unit> {
  return toUnit(await editUnit(caller, id, input));
}

export async function hide({ caller, id }: Call): Promise<Unit> {
  return toUnit(await hideUnit(caller, id));
}

export async function show({ caller, id }: Call): Promise<Unit> {
  return toUnit(await showUnit(caller, id));
}

export function remove({ caller, id }: Call): Promise<void> {
  return deleteUnit(caller, id);
}

export async function approvals({ input }: Call<Paging>): Promise<Page<Approval>> {
  return mapPage(await listApprovals(input), (unit) => ({
    id: unit.id,
    unit: toUnit(unit),
    group: toOwnerGroup(unit.group),
  }));
}

export async function approve({ caller, id }: Call): Promise<Unit> {
  return toUnit(await approveUnit(caller, id));
}

export async function sendBack({ caller, id, input }: Call<ReasonRequest>): Promise<Unit> {
  return toUnit(await sendUnitBack(caller, id, input.reason));
}
