CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START 1001),
  account_id uuid NOT NULL REFERENCES accounts,
  created_by uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'submitted', 'priced', 'declined', 'expired', 'converted')),
  note text NOT NULL DEFAULT '',
  submitted_at timestamptz,
  expires_at timestamptz,
  -- The one order that this quote yielded.
  order_id uuid,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE quote_lines (
  quote_id uuid NOT NULL REFERENCES quotes ON DELETE CASCADE,
  sku text COLLATE "C" NOT NULL REFERENCES products (sku),
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 9999),
  quoted_price_cents integer CHECK (quoted_price_cents >= 0),
  PRIMARY KEY (quote_id, sku)
);
