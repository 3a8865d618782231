export const bookings = `
CREATE SEQUENCE booking_numbers;

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  -- Multiplying by a prime visits each eight-digit number once, in no telling order.
  reference text NOT NULL UNIQUE
    DEFAULT 'B-' || (10000000 + nextval('booking_numbers') * 73939133 % 90000000),
  unit_id uuid NOT NULL REFERENCES units,
  customer_id uuid NOT NULL REFERENCES users,
  owner_group_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,

  price bigint NOT NULL,
  discount bigint NOT NULL,
  wallet_used bigint NOT NULL,
  total bigint NOT NULL,
  method text NOT NULL CHECK (method IN ('card', 'transfer', 'cash')),
  paid_by text CHECK (paid_by = method),
  refunded bigint NOT NULL DEFAULT 0,
  credited bigint NOT NULL DEFAULT 0,
  -- A transfer verified after the booking ended: the owner holds it, the wallet repaid it.
  late_transfer bigint NOT NULL DEFAULT 0,

  state text NOT NULL CHECK (state IN (
    'pending_payment', 'awaiting_verification', 'confirmed', 'cancelled', 'completed', 'rejected'
  )),
  end_reason text,
  end_note text,
  card_problem text,
  payment_ref text,
  receipt_url text,

  policy_snapshot text NOT NULL,
  cancel_tiers_snapshot jsonb NOT NULL,
  unit_snapshot jsonb NOT NULL,
  bank_snapshot jsonb,

  -- Deadlines. Each is null when nothing waits for it.
  hold_until timestamptz,
  remind_at timestamptz,
  verify_by timestamptz,

  transfer_started_at timestamptz,
  confirmed_at timestamptz,
  cash_received_at timestamptz,
  cancelled_at timestamptz,
  created_at timestamptz NOT NULL,

  CONSTRAINT bookings_end_after_start CHECK (ends_at > starts_at),
  CONSTRAINT bookings_money_adds_up CHECK (
    least(discount, wallet_used, total, refunded, credited) >= 0
    AND total = price - discount - wallet_used
    AND credited <= total
    AND refunded + credited <= price - discount
  ),
  CONSTRAINT bookings_never_overlap
    EXCLUDE USING gist (unit_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (state NOT IN ('cancelled', 'rejected'))
);

CREATE INDEX bookings_taken_times ON bookings (unit_id, ends_at) INCLUDE (starts_at, hold_until)
  WHERE state NOT IN ('cancelled', 'rejected');
CREATE INDEX bookings_of_customer ON bookings (customer_id, created_at, id);
CREATE INDEX bookings_of_owner ON bookings (owner_id, created_at, id);
CREATE INDEX bookings_of_owner_by_start ON bookings (owner_id, starts_at, id);
CREATE INDEX bookings_unconfirmed ON bookings (customer_id)
  WHERE state IN ('pending_payment', 'awaiting_verification');
CREATE INDEX bookings_waiting_for_owner ON bookings (owner_id)
  WHERE state = 'awaiting_verification' OR verify_by IS NOT NULL;
CREATE INDEX bookings_by_receipt ON bookings (receipt_url) WHERE receipt_url IS NOT NULL;
CREATE INDEX bookings_to_expire ON bookings (hold_until) WHERE hold_until IS NOT NULL;
CREATE INDEX bookings_to_remind ON bookings (remind_at) WHERE remind_at IS NOT NULL;
CREATE INDEX bookings_to_verify ON bookings (verify_by) WHERE verify_by IS NOT NULL;
CREATE INDEX bookings_to_complete ON bookings (ends_at) WHERE state = 'confirmed';

-- Written before the gateway is called, so that a capture can be found again after a crash.
CREATE TABLE card_charges (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  amount bigint NOT NULL CHECK (amount > 0),
  refused boolean NOT NULL DEFAULT false,
  captured boolean NOT NULL DEFAULT false,
  gateway_ref text,
  tried_at timestamptz NOT NULL,
  -- When to ask the gateway how it ended; null once that is known.
  check_at timestamptz
);

-- Only a refusal makes room for another charge, so no booking is charged twice.
CREATE UNIQUE INDEX card_charges_one_a_booking ON card_charges (booking_id) WHERE NOT refused;
CREATE INDEX card_charges_to_check ON card_charges (check_at) WHERE check_at IS NOT NULL;

CREATE TABLE wallet_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  amount bigint NOT NULL CHECK (amount <> 0),
  reason text NOT NULL CHECK (reason IN ('cancel_refund', 'breach_credit', 'booking_payment')),
  note text,
  booking_id uuid REFERENCES bookings,
  created_at timestamptz NOT NULL
);

CREATE INDEX wallet_entries_of_user ON wallet_entries (user_id, created_at, id);

-- The sum of each user's entries, kept by the trigger below and by nothing else.
CREATE TABLE wallets (
  user_id uuid PRIMARY KEY REFERENCES users,
  balance bigint NOT NULL CONSTRAINT wallets_never_negative CHECK (balance >= 0)
);

CREATE FUNCTION add_entry_to_wallet() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO wallets VALUES (NEW.user_id, 0) ON CONFLICT DO NOTHING;
  UPDATE wallets SET balance = balance + NEW.amount WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER wallet_entries_add_up AFTER INSERT ON wallet_entries
  FOR EACH ROW EXECUTE FUNCTION add_entry_to_wallet();

CREATE TABLE activity_events (
  id uuid PRIMARY KEY,
  actor_id uuid,
  subject_ids uuid[] NOT NULL,
  type text NOT NULL,
  amount bigint,
  data jsonb NOT NULL,
  text jsonb NOT NULL,
  -- Whose logs show it. Agents read every event.
  customer_id uuid,
  owner_id uuid,
  booking_id uuid,
  thread_id uuid,
  at timestamptz NOT NULL
);

CREATE INDEX activity_by_time ON activity_events (at, id);
CREATE INDEX activity_of_customer ON activity_events (customer_id, at, id);
CREATE INDEX activity_of_owner ON activity_events (owner_id, at, id);
CREATE INDEX activity_of_booking ON activity_events (booking_id);

CREATE FUNCTION refuse_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% cannot be edited or deleted', TG_TABLE_NAME
    USING ERRCODE = 'integrity_constraint_violation';
END $$;

CREATE TRIGGER activity_events_stay BEFORE UPDATE OR DELETE OR TRUNCATE ON activity_events
  EXECUTE FUNCTION refuse_edit();
CREATE TRIGGER wallet_entries_stay BEFORE UPDATE OR DELETE OR TRUNCATE ON wallet_entries
  EXECUTE FUNCTION refuse_edit();
CREATE TRIGGER wallets_follow_entries BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON wallets
  FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_edit();
`;
