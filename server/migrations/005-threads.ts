export const threads = `
-- Declared most pressing first, which is the order that the queue sorts by.
CREATE TYPE urgency AS ENUM ('urgent', 'high', 'normal');
CREATE SEQUENCE thread_numbers START 100001;

CREATE TABLE threads (
  id uuid PRIMARY KEY,
  reference text NOT NULL UNIQUE DEFAULT 'T-' || nextval('thread_numbers'),
  kind text NOT NULL CHECK (kind IN ('inquiry', 'ticket')),
  customer_id uuid NOT NULL REFERENCES users,
  owner_group_id uuid REFERENCES owner_groups,
  booking_id uuid REFERENCES bookings,
  -- Copied from the booking, where they never change.
  booking_reference text,
  unit_id uuid REFERENCES units,
  unit_name text,
  ticket_type text,
  topic text,
  wanted text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  assignee_id uuid REFERENCES users,
  turn text,
  urgency urgency NOT NULL DEFAULT 'normal',
  requester_unanswered boolean NOT NULL DEFAULT false,
  requester_asked_at timestamptz,
  owner_asked_at timestamptz,
  owed_since timestamptz,
  reply_due_at timestamptz,
  recheck_at timestamptz,
  first_reply_seconds integer,
  outcome text,
  resolved_at timestamptz,
  solved boolean,
  -- The latest answer to "Was this solved?", kept when the ticket is resolved again.
  last_feedback boolean,
  -- The time of the latest message to any audience. What a party may know is in its seat.
  last_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((turn IS NOT DISTINCT FROM 'support') = (reply_due_at IS NOT NULL))
);

CREATE UNIQUE INDEX threads_one_complaint ON threads (booking_id, customer_id)
  WHERE ticket_type = 'complaint';
CREATE UNIQUE INDEX threads_one_inquiry ON threads (customer_id, owner_group_id)
  WHERE kind = 'inquiry';
CREATE INDEX threads_by_customer ON threads (customer_id);
CREATE INDEX threads_by_unit ON threads (unit_id, created_at);
CREATE INDEX threads_by_booking_reference ON threads (booking_reference);
CREATE INDEX threads_by_age ON threads (created_at, id) WHERE kind = 'ticket';
CREATE INDEX threads_needing_reply ON threads (urgency, reply_due_at, id) WHERE turn = 'support';
CREATE INDEX threads_waiting ON threads (urgency, recheck_at, id) WHERE turn <> 'support';
CREATE INDEX threads_resolved ON threads (resolved_at, id) WHERE status = 'resolved';
CREATE INDEX threads_by_assignee ON threads (assignee_id) WHERE turn IS NOT NULL;
CREATE INDEX threads_to_recheck ON threads (recheck_at) WHERE recheck_at IS NOT NULL;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads,
  sender_id uuid REFERENCES users,
  sender_role text,
  audience text NOT NULL CHECK (audience IN ('requester', 'owner', 'internal')),
  text text NOT NULL,
  search_key text NOT NULL,
  photo_url text,
  step jsonb,
  client_id text,
  -- On a reply that stopped the clock: since when it was owed, and when it was due.
  owed_since timestamptz,
  reply_due_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (thread_id, created_at)
);

CREATE UNIQUE INDEX messages_sent_once ON messages (thread_id, sender_id, client_id)
  WHERE client_id IS NOT NULL;
CREATE INDEX messages_by_photo ON messages (photo_url) WHERE photo_url IS NOT NULL;
CREATE INDEX messages_of_credit ON messages (created_at) WHERE step ->> 'type' = 'credited';
CREATE INDEX messages_by_words ON messages USING gin (search_key gin_trgm_ops);
CREATE INDEX users_by_name ON users USING gin (name_key gin_trgm_ops);

-- Each party's view of a thread. Without a seat, nothing of the thread can be read.
CREATE TABLE thread_seats (
  thread_id uuid NOT NULL REFERENCES threads,
  seat text NOT NULL,
  user_id uuid REFERENCES users,
  audiences text[] NOT NULL,
  unread integer NOT NULL DEFAULT 0,
  last_message_id uuid REFERENCES messages,
  last_at timestamptz NOT NULL,
  PRIMARY KEY (thread_id, seat),
  CHECK ((seat = 'desk') = (user_id IS NULL))
) WITH (fillfactor = 85);

CREATE INDEX thread_seats_by_user ON thread_seats (user_id) WHERE user_id IS NOT NULL;

-- Set when an agent decides that a poor review needs no follow-up.
ALTER TABLE reviews ADD dismissed_by uuid REFERENCES users, ADD dismissed_at timestamptz;
CREATE INDEX reviews_to_follow_up ON reviews (id) INCLUDE (booking_id, customer_id)
  WHERE stars <= 2 AND dismissed_at IS NULL;

CREATE TABLE saved_replies (
  id uuid PRIMARY KEY,
  title jsonb NOT NULL,
  text jsonb NOT NULL
);

INSERT INTO saved_replies (id, title, text) VALUES
  ('00000000-0000-7000-8000-000000000001',
   '{"en": "Looking into it", "ar": "نتابع الأمر"}',
   '{"en": "Hello {name}, I am sorry this happened. I have taken on your ticket {reference} and will update you here as soon as I know more.",
     "ar": "أهلًا {name}، نعتذر عمّا حدث. استلمت تذكرتك {reference} وسأوافيك هنا بكل جديد أولًا بأول."}'),
  ('00000000-0000-7000-8000-000000000002',
   '{"en": "Contacting the owner", "ar": "نتواصل مع المالك"}',
   '{"en": "Hello {name}, I am contacting the owner of {unit} right now. Please keep your phone close.",
     "ar": "أهلًا {name}، أتواصل الآن مع مالك {unit}. نرجو إبقاء جوالك قريبًا منك."}'),
  ('00000000-0000-7000-8000-000000000003',
   '{"en": "Ask for photos", "ar": "طلب صور"}',
   '{"en": "Thank you {name}. Could you send a photo or two of the problem here? It helps us settle this quickly.",
     "ar": "شكرًا {name}. هل يمكن إرسال صورة أو صورتين للمشكلة هنا؟ ذلك يساعدنا على حلّها بسرعة."}'),
  ('00000000-0000-7000-8000-000000000004',
   '{"en": "Checking the transfer", "ar": "نتحقق من التحويل"}',
   '{"en": "Hello {name}, we have your receipt and are checking the transfer with the owner of {unit}. There is no need to pay again.",
     "ar": "أهلًا {name}، وصلنا إيصالك ونتحقق من التحويل مع مالك {unit}. لا حاجة إلى الدفع مرة أخرى."}'),
  ('00000000-0000-7000-8000-000000000005',
   '{"en": "Wallet credited", "ar": "تعويض في المحفظة"}',
   '{"en": "Hello {name}, we are sorry that {unit} fell short of what was promised. We have added a credit to your wallet, which you can use on any booking.",
     "ar": "أهلًا {name}، نأسف لأن تجربتك في {unit} لم تكن كما وعدناك. أضفنا تعويضًا إلى محفظتك، ويمكنك استخدامه في أي حجز."}'),
  ('00000000-0000-7000-8000-000000000006',
   '{"en": "Thanks for the suggestion", "ar": "شكر على الاقتراح"}',
   '{"en": "Thank you {name} for taking the time to write. I have passed your suggestion on to our team.",
     "ar": "شكرًا {name} على وقتك واقتراحك. رفعته إلى فريقنا لدراسته."}');
`;
