export const money = {
  wallet: {
    balance: 'Balance',
    entries: 'Credits and debits',
    empty: 'Nothing in your wallet yet',
    emptyHint: 'Refunds and credits from support arrive here, ready for your next booking.',
    spend: 'Find a place',
    reasons: {
      cancel_refund: 'Refund',
      breach_credit: 'Credit from support',
      booking_payment: 'Booking payment',
      payment_returned: 'Wallet payment given back',
    },
  },
  activity: {
    hint: 'A record that nobody can edit',
    empty: 'Nothing has happened yet',
    emptyHint: 'Bookings, payments, refunds and credits are recorded here as they happen.',
  },
  statement: {
    explained:
      'Card and wallet payments come to the platform, which also pays every refund. Transfers and cash go straight to the owner, so they are not counted here. A booking counts in the month it starts.',
    bookings_one: '{{count}} booking',
    bookings_other: '{{count}} bookings',
    collected: 'Card and wallet payments',
    returned: 'Refunds and credits',
    lateTransfers: 'Transfers repaid for cancelled bookings',
    owner: { due: 'Owed to you', owing: 'You owe' },
    agent: { due: 'Owed to the owner', owing: 'The owner owes' },
    even: 'Nothing is owed',
    thisMonth: 'This month',
    empty: 'Nothing is owed yet',
    emptyHint: 'A month appears here once it has a confirmed booking.',
  },
};
