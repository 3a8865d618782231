export const units = `
CREATE TABLE owner_groups (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  legal_name text NOT NULL,
  description text NOT NULL DEFAULT '',
  commercial_reg_no text NOT NULL DEFAULT '',
  bank_name text NOT NULL DEFAULT '',
  iban text NOT NULL DEFAULT '',
  verified boolean NOT NULL DEFAULT false,
  star_total integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating double precision NOT NULL
    GENERATED ALWAYS AS (round(star_total::numeric / greatest(rating_count, 1), 2)) STORED
);

CREATE TABLE units (
  id uuid PRIMARY KEY,
  owner_group_id uuid NOT NULL REFERENCES owner_groups,
  created_at timestamptz NOT NULL,
  base_price bigint NOT NULL CHECK (base_price > 0),
  area_m2 integer NOT NULL CHECK (area_m2 > 0),
  capacity integer NOT NULL CHECK (capacity > 0),
  -- The most percent that it has ever had off. A search reads its offers only if that could matter.
  deepest_offer integer NOT NULL DEFAULT 0,
  star_total integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_avg double precision NOT NULL
    GENERATED ALWAYS AS (round(star_total::numeric / greatest(rating_count, 1), 2)) STORED,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'hidden')),
  category text NOT NULL CHECK (category IN ('chalet', 'pitch', 'hall')),
  price_unit text NOT NULL
    GENERATED ALWAYS AS (CASE category WHEN 'pitch' THEN 'hour' ELSE 'day' END) STORED,
  city text NOT NULL,
  amenities text[] NOT NULL DEFAULT '{}',
  opens_at text NOT NULL CHECK (opens_at ~ '^([01][0-9]|2[0-3]):00$'),
  closes_at text NOT NULL CHECK (closes_at ~ '^([01][0-9]|2[0-3]):00$'),
  blackout_dates date[] NOT NULL DEFAULT '{}',
  name text NOT NULL,
  name_key text NOT NULL,
  description text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  photos text[] NOT NULL DEFAULT '{}',
  policy_text text NOT NULL,
  cancel_tiers jsonb NOT NULL,
  terms_version integer NOT NULL DEFAULT 1,
  sent_back_reason text,
  approved_at timestamptz,
  deleted_at timestamptz,
  CHECK (status <> 'active' OR (approved_at IS NOT NULL AND deleted_at IS NULL)),
  UNIQUE (id, city, base_price)
);

CREATE INDEX units_of_group ON units (owner_group_id, created_at, id);
CREATE INDEX units_to_approve ON units (id) WHERE status = 'pending' AND sent_back_reason IS NULL;

-- A search walks the index of its sort order and stops when the page is full.
CREATE INDEX units_newest ON units (created_at, id) WHERE status = 'active';
CREATE INDEX units_cheapest ON units (base_price, id) WHERE status = 'active';
CREATE INDEX units_best ON units (rating_avg, id) WHERE status = 'active';
CREATE INDEX units_city_newest ON units (city, created_at, id) WHERE status = 'active';
CREATE INDEX units_city_cheapest ON units (city, base_price, id) WHERE status = 'active';
CREATE INDEX units_city_best ON units (city, rating_avg, id) WHERE status = 'active';
CREATE INDEX units_name ON units USING gin (name_key gin_trgm_ops);

-- The foreign key keeps city and base_price equal to the unit's, so that the reduced price can be
-- indexed for the price sort and is never stale.
CREATE TABLE offers (
  id uuid PRIMARY KEY,
  unit_id uuid NOT NULL,
  percent_off integer NOT NULL CHECK (percent_off BETWEEN 1 AND 90),
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  city text NOT NULL,
  base_price bigint NOT NULL,
  reduced_price bigint NOT NULL
    GENERATED ALWAYS AS (base_price - (base_price * percent_off + 50) / 100) STORED,
  FOREIGN KEY (unit_id, city, base_price) REFERENCES units (id, city, base_price) ON UPDATE CASCADE
);

CREATE INDEX offers_of_unit ON offers (unit_id, percent_off DESC, id)
  INCLUDE (starts_on, ends_on, reduced_price);
CREATE INDEX offers_cheapest ON offers (reduced_price, unit_id, ends_on, starts_on);
CREATE INDEX offers_city_cheapest ON offers (city, reduced_price, unit_id, ends_on, starts_on);

CREATE FUNCTION note_deepest_offer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE units SET deepest_offer = NEW.percent_off
  WHERE id = NEW.unit_id AND deepest_offer < NEW.percent_off;
  RETURN NULL;
END $$;

CREATE TRIGGER offers_deepen AFTER INSERT OR UPDATE OF percent_off ON offers
  FOR EACH ROW EXECUTE FUNCTION note_deepest_offer();

-- News for every customer, sent in order of their ids. sent_up_to is the last one reached.
CREATE TABLE broadcasts (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('new_unit', 'offer')),
  unit_id uuid NOT NULL REFERENCES units,
  offer_id uuid,
  sent_up_to uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  created_at timestamptz NOT NULL,
  finished_at timestamptz
);

CREATE INDEX broadcasts_of_unit ON broadcasts (unit_id, created_at);
CREATE INDEX broadcasts_unfinished ON broadcasts (id) WHERE finished_at IS NULL;
`;
