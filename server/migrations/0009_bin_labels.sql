CREATE TABLE bin_labels (
  account_id uuid NOT NULL REFERENCES accounts,
  -- `code` without case, spaces or dashes, so that a typed code matches the printed one.
  code_key text COLLATE "C" NOT NULL CHECK (code_key <> ''),
  code text NOT NULL,
  sku text COLLATE "C" NOT NULL REFERENCES products (sku),
  default_qty integer NOT NULL CHECK (default_qty BETWEEN 1 AND 9999),
  location text NOT NULL DEFAULT '',
  -- `location` with each number padded to nine digits, so that "Aisle 2" sorts before "Aisle 10".
  location_key text COLLATE "C" GENERATED ALWAYS AS (
    regexp_replace(regexp_replace(lower(location), '\d+', '00000000\&', 'g'), '0*(\d{9,})', '\1', 'g')
  ) STORED,
  PRIMARY KEY (account_id, code_key)
);
CREATE INDEX bin_labels_sku ON bin_labels (account_id, sku);
CREATE INDEX bin_labels_location ON bin_labels (account_id, location_key, code_key);

-- Generated codes are never reused, so the sticker of a deleted label cannot order another part.
CREATE SEQUENCE bin_label_numbers START 10001;

-- The scanner warns about parts that are already on their way.
CREATE INDEX orders_undelivered ON orders (account_id, placed_at) WHERE status IN ('placed', 'shipped');
