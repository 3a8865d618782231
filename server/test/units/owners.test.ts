import { signInAgent, signInOwner } from '../support/accounts';
import { noticesAbout } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { IBAN, submitUnit, unitOnSale } from '../support/units';

let server, agent, owner;

beforeAll(async () => {
  server = await startTestServer();
  agent = await signInAgent(server);
});
beforeEach(async () => {
  owner = await signInOwner(server, { name: 'Faisal' });
});
afterAll(() => server.stop());

const approvalOf = async (unit) =>
  ok(await agent.get('/agent/approvals')).items.find(({ id }) => id === unit.id);

describe('an owner group', () => {
  const save = (details) => owner.put('/owner/group', { legalName: 'Palm Group', ...details });

  test('exists from sign-in', async () => {
    expect(ok(await owner.get('/owner/group'))).toMatchObject({
      legalName: 'Faisal',
      verified: false,
      acceptsTransfer: false,
    });
  });

  test('stores a clean IBAN, keeps it until it is cleared, and refuses a mistyped one', async () => {
    expect(ok(await save({ iban: 'sa03 8000 0000 6080 1016 7519' }))).toMatchObject({
      iban: IBAN,
      acceptsTransfer: true,
    });
    expect((await save({ iban: 'SA0380000000608010167518' })).body.error.fields.iban).toMatch(
      /check digits/,
    );
    expect(ok(await save({ commercialRegNo: '١٠١٠١٢٣٤٥٦' }))).toMatchObject({
      iban: IBAN,
      commercialRegNo: '1010123456',
    });
    expect(ok(await save({ iban: '' })).acceptsTransfer).toBe(false);
  });

  test('shows the public no bank details', async () => {
    const { unit } = await unitOnSale(server);
    for (const path of [`/owners/${unit.ownerGroupId}`, `/units/${unit.id}`]) {
      const shown = JSON.stringify(ok(await server.guest.get(path)));
      expect(shown).toContain('Palm Group');
      expect(shown).not.toMatch(/SA03|Rajhi|userId/);
    }
  });
});

describe('an agent', () => {
  test('approves a first unit, which verifies its owner and tells them once', async () => {
    const unit = await submitUnit(owner);
    expect(await approvalOf(unit)).toMatchObject({
      unit,
      group: { userId: owner.user.id, verified: false },
    });

    const approve = async () => ok(await agent.post(`/units/${unit.id}/approve`));
    for (const approved of await Promise.all([approve(), approve()])) {
      expect(approved).toMatchObject({ status: 'active', owner: { verified: true } });
    }
    expect(await approvalOf(unit)).toBeUndefined();
    expect(await noticesAbout(owner, unit)).toMatchObject([{ type: 'unit_approved' }]);
  });

  test('sends a unit back with a reason, and sees it again once it is saved', async () => {
    const unit = await submitUnit(owner);
    const sendBack = (reason) => agent.post(`/units/${unit.id}/send-back`, { reason });
    expect((await sendBack(' ')).status).toBe(400);
    expect(ok(await sendBack('Add photos'))).toMatchObject({
      status: 'pending',
      sentBackReason: 'Add photos',
    });
    expect(await noticesAbout(owner, unit)).toMatchObject([
      { body: expect.stringContaining('Add photos') },
    ]);
    expect(await approvalOf(unit)).toBeUndefined();

    ok(await owner.patch(`/units/${unit.id}`, { description: 'Now with a pool' }));
    expect((await approvalOf(unit)).unit.sentBackReason).toBeNull();
    ok(await agent.post(`/units/${unit.id}/approve`));
    expect((await sendBack('Too late')).body.error.code).toBe('not_pending');
  });

  test('is not skipped by hiding a unit and showing it', async () => {
    const path = `/units/${(await submitUnit(owner)).id}`;
    ok(await owner.post(`${path}/hide`));
    expect((await agent.post(`${path}/approve`)).status).toBe(409);
    expect(ok(await owner.post(`${path}/show`)).status).toBe('pending');
  });
});

test('an owner pages through their own units, newest first', async () => {
  for (const name of ['A', 'B', 'C']) await submitUnit(owner, { name });
  const first = ok(await owner.get('/owner/units', { limit: 2 }));
  const second = ok(await owner.get('/owner/units', { limit: 2, cursor: first.nextCursor }));
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['C', 'B', 'A']);
  expect(second.nextCursor).toBeNull();
});
