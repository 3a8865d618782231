import { databaseCause } from '../../src/config/database';
import { sharedLookup } from '../../src/config/shared-lookup';
import { enqueue, query, queryOne, runScript, sql } from '../../src/config/sql';
import { afterCommit, transaction } from '../../src/config/transaction';
import { UserModel } from '../../src/models/user';
import { enrol } from '../../src/services/accounts/users';
import { newPhone } from '../support/accounts';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await runScript('CREATE TABLE marks (mark text CONSTRAINT one_of_each PRIMARY KEY)');
});
beforeEach(() => runScript('DELETE FROM marks'));
afterAll(() => server.stop());

const insert = (mark: string) => sql`INSERT INTO marks VALUES (${mark})`;
const marks = () => query(sql`SELECT mark FROM marks ORDER BY mark`);

test('values are bound, pieces are spliced, and columns come back typed and in camelCase', async () => {
  const hostile = sql`${"'; DROP TABLE marks; --"}::text`;
  expect(
    await queryOne(sql`
      SELECT ${hostile} AS as_typed, ${5_000_000_000}::bigint AS big_sum, '2027-02-10'::date AS day,
        ${['2027-02-10', '2027-02-11']}::date[] AS days`),
  ).toEqual({
    asTyped: "'; DROP TABLE marks; --",
    bigSum: 5_000_000_000,
    day: '2027-02-10',
    days: ['2027-02-10', '2027-02-11'],
  });
});

test('models, queries and nested transactions roll back together, and announce nothing', async () => {
  const phone = newPhone();
  const announce = jest.fn();
  const attempt = transaction(async () => {
    await (await enrol(phone, 'ar')).update({ name: 'Noura' });
    await transaction(() => query(insert('a')));
    afterCommit(announce);
    throw new Error('changed my mind');
  });
  await expect(attempt).rejects.toThrow('changed my mind');
  expect(await marks()).toEqual([]);
  expect(await UserModel.count({ where: { phone } })).toBe(0);
  expect(announce).not.toHaveBeenCalled();
});

test('a later statement sees an enqueued write', async () => {
  const seen = await transaction(() => {
    enqueue(insert('a'));
    return marks();
  });
  expect(seen).toEqual([{ mark: 'a' }]);
});

test.each([
  ['nothing', async () => {}],
  ['a new statement', () => query(sql`SELECT count(*) FROM marks`)],
  ['a model call', () => UserModel.count()],
])('an enqueued write that fails, followed by %s, names its own cause', async (_, follow) => {
  const failure = await transaction(async () => {
    enqueue(insert('a'));
    enqueue(insert('a'));
    await follow();
  }).catch((error) => error);
  expect(databaseCause(failure).constraint).toBe('one_of_each');
  expect(await marks()).toEqual([]);
  await follow();
});

test('a statement first sent twice behind a failure still works afterwards', async () => {
  const fresh = (mark: string) => sql`INSERT INTO marks (mark) VALUES (${mark})`;
  const attempt = transaction(async () => {
    [insert('a'), insert('a'), fresh('b'), fresh('c')].forEach(enqueue);
  });
  await expect(attempt).rejects.toMatchObject({ constraint: 'one_of_each' });
  await transaction(async () => [fresh('b'), fresh('c')].forEach(enqueue));
  expect(await marks()).toEqual([{ mark: 'b' }, { mark: 'c' }]);
});

test('many more transactions than connections all finish', async () => {
  const work = (_: unknown, n: number) =>
    transaction(async () => {
      await query(insert(String(n)));
      await UserModel.count();
    });
  await Promise.all(Array.from({ length: 60 }, work));
  expect(await marks()).toHaveLength(60);
});

test('look-ups that share a statement each get their own row, and never an old one', async () => {
  const find = sharedLookup<string, { mark: string }>(
    sql`text`,
    (key) => sql`SELECT mark FROM marks WHERE mark = ${key}`,
  );
  await query(insert('a'));
  await query(insert('b,"c'));
  const found = await Promise.all(['missing', 'b,"c', 'a', 'b,"c'].map(find));
  expect(found.map((row) => row?.mark)).toEqual([undefined, 'b,"c', 'a', 'b,"c']);
  await runScript('DELETE FROM marks');
  expect(await find('a')).toBeUndefined();
});
