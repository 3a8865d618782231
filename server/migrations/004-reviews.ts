export const reviews = `
CREATE TABLE reviews (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  unit_id uuid NOT NULL REFERENCES units,
  customer_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '' CHECK (char_length(text) <= 500),
  created_at timestamptz NOT NULL
);

CREATE INDEX reviews_of_unit ON reviews (unit_id, id);
`;
