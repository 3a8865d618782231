export const ownerBookings = {
  home: {
    greeting: 'Hello, {{name}}',
    waiting: 'Waiting for you',
    today: 'Today’s bookings',
    allBookings: 'All bookings',
    allBookingsHint: 'Upcoming and past, on all your units',
    statementHint: 'What is owed, month by month',
    owedThisMonth: '{{who}} this month: {{sum}}',
    firstUnit: 'Add your first unit',
    firstUnitHint: 'Customers can book it once we approve it.',
    addBank: 'Add your bank details',
    addBankHint: 'Customers can then pay you by transfer.',
  },
  views: {
    upcoming: {
      tab: 'Upcoming',
      empty: 'No upcoming bookings',
      hint: 'We will notify you when a customer books. An offer can help fill free dates.',
    },
    today: { tab: 'Today', empty: 'No bookings today', hint: 'Nobody arrives or leaves today.' },
    waiting: {
      tab: 'Waiting',
      empty: 'You are all caught up',
      hint: 'Transfers and cash requests appear here.',
    },
    past: {
      tab: 'Past',
      empty: 'No past bookings',
      hint: 'Completed and cancelled bookings are kept here.',
    },
  },
  tasks: { transfer: 'Transfer to verify', cash: 'Cash request' },
  timeLeft: '{{left}} left',
  overdue: 'Overdue',
  decideBy: 'Decide by',
  arrivesToday: 'Arrives today at {{time}}',
  leavesToday: 'Leaves today at {{time}}',
  cashDue: 'Collect {{total}}',
  title: 'Booking',
  verifyTitle: 'Verify payment',
  customer: 'Customer',
  complaint: 'Support asked you about this booking',
  receipt: {
    open: 'Receipt',
    zoom: 'Tap to zoom',
    expected: 'Sum expected',
    account: 'To your account',
  },
  stages: {
    unpaid: {
      title: 'Waiting for the customer to pay',
      body: 'The time is held until {{holdUntil}}. There is nothing for you to do yet.',
    },
    cash_requested: {
      title: 'Accept this cash booking?',
      body: 'The customer will pay {{total}} at the venue. With no answer from you, the request expires.',
    },
    receipt_sent: {
      title: 'Did this transfer arrive?',
      body: 'Check your bank account, not only the receipt, before you confirm.',
    },
    receipt_overdue: {
      title: 'This transfer is overdue',
      body: 'Support has been told and may decide it for you. You can still decide it yourself.',
    },
    withdrawn_with_receipt: {
      title: 'Cancelled, but did the transfer arrive?',
      body: 'If it did, you keep it. We refund the customer’s wallet and count {{total}} against your statement.',
    },
    confirmed: { title: 'Booked and paid', body: 'The customer arrives on {{start}}.' },
    cash_due: {
      title: 'Collect {{total}} in cash',
      body: 'Mark it as received once you have it, so that it is on record for both of you.',
    },
    under_way: { title: 'Under way', body: 'The customer has the unit until {{end}}.' },
    completed: { title: 'This booking is over', body: 'It ended on {{end}}.' },
    expired: { title: 'The customer did not pay in time', body: 'The time was released.' },
    unanswered: { title: 'This request went unanswered', body: 'The time was released.' },
    withdrawn: {
      title: 'The customer withdrew',
      body: 'It had not been confirmed. The time was released.',
    },
    cancelled: {
      title: 'The customer cancelled',
      body: 'Your cancellation policy decided the refund. The time was released.',
    },
    owner_fault: {
      title: 'Support cancelled this booking',
      body: 'The customer got back all they had paid, which counts against your statement.',
    },
    rejected: {
      title: 'This booking was rejected',
      body: 'The customer was told why. The time was released.',
    },
  },
  confirm: {
    title: 'Did {{total}} reach the account?',
    effect: 'The booking will be confirmed as paid. This cannot be undone.',
    lateEffect:
      'The booking stays cancelled, and the sum goes to the customer’s wallet. This cannot be undone.',
    yes: 'Yes, it arrived',
  },
  reject: {
    action: 'Reject',
    text: 'The customer will read your reason.',
    transfer: {
      title: 'Reject this transfer?',
      example: 'For example: no such transfer reached the account',
      yes: 'Reject transfer',
    },
    cash: {
      title: 'Reject this booking?',
      example: 'For example: we need payment in advance on weekends',
      yes: 'Reject booking',
    },
  },
  cash: {
    action: 'Cash received',
    title: 'Did you receive {{total}} in cash?',
    effect: 'The customer will be told. This cannot be undone.',
    yes: 'Yes, I have it',
  },
};
