import fc from 'fast-check';
import { beyondPaid, creditableOf, ledgerOf, refundOf, splitCredit } from '../src/booking/ledger';

const partByWallet = {
  walletUsed: 200_00,
  total: 800_00,
  paidBy: 'card',
  refunded: 0,
  credited: 0,
};

test('the wallet part counts as paid from the start, and the total once it arrives', () => {
  expect(ledgerOf({ ...partByWallet, paidBy: null })).toEqual({
    cost: 1000_00,
    paid: 200_00,
    returned: 0,
  });
  expect(ledgerOf(partByWallet).paid).toBe(1000_00);
});

test.each([
  [{}, 50, 500_00],
  [{ walletUsed: 0, total: 100_05 }, 50, 50_03],
  [{ credited: 700_00 }, 50, 300_00],
  [{ paidBy: null, credited: 700_00 }, 100, 0],
])('with %j, a refund of %i%% is %i halalas', (sums, percent, refund) => {
  expect(refundOf({ ...partByWallet, ...sums }, percent)).toBe(refund);
});

test.each([
  [{}, { breach: 800_00, walletPart: 200_00, total: 1000_00 }],
  [{ credited: 600_00 }, { breach: 200_00, walletPart: 200_00, total: 400_00 }],
  [{ refunded: 500_00 }, { breach: 500_00, walletPart: 0, total: 500_00 }],
  [
    { total: 0, refunded: 50_00 },
    { breach: 0, walletPart: 150_00, total: 150_00 },
  ],
])('with %j, %j can be credited', (sums, creditable) => {
  expect(creditableOf({ ...partByWallet, ...sums })).toEqual(creditable);
});

test('one sum is a breach credit first, and then the wallet part', () => {
  expect(splitCredit(500_00, { breach: 800_00 })).toEqual({ breach: 500_00, walletPart: 0 });
  expect(splitCredit(900_00, { breach: 800_00 })).toEqual({ breach: 800_00, walletPart: 100_00 });
});

test('a credit is beyond what was paid only once all of that has gone back', () => {
  expect(beyondPaid(150_00, { paid: 200_00, returned: 50_00 })).toBe(0);
  expect(beyondPaid(150_01, { paid: 200_00, returned: 50_00 })).toBe(1);
});

test('credits of any size can return the whole cost, with each part inside its cap', () => {
  const amount = fc.nat(1000_00);
  const property = fc.property(amount, amount, fc.array(amount), (walletUsed, total, wishes) => {
    const sums = { ...partByWallet, walletUsed, total };
    for (const wish of [...wishes, Infinity]) {
      const left = creditableOf(sums);
      const { breach, walletPart } = splitCredit(Math.min(wish, left.total), left);
      expect(Math.min(breach, walletPart)).toBeGreaterThanOrEqual(0);
      sums.credited += breach;
      sums.refunded += walletPart;
    }
    expect(sums).toMatchObject({ credited: total, refunded: walletUsed });
  });
  fc.assert(property, { seed: 2027 });
});
