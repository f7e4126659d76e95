CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START 100001),
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL
    CHECK (status IN ('pending_payment', 'placed', 'shipped', 'delivered', 'cancelled')),
  subtotal_cents bigint NOT NULL,
  savings_cents bigint NOT NULL,
  delivery_fee_cents integer NOT NULL,
  total_cents bigint NOT NULL CHECK (total_cents = subtotal_cents + delivery_fee_cents),
  address_id uuid NOT NULL,
  address jsonb NOT NULL,
  po_number text,
  job_name text,
  delivery_option text NOT NULL CHECK (delivery_option IN ('next_day', 'standard')),
  pay_method text NOT NULL CHECK (pay_method IN ('terms', 'card')),
  payment_ref text,
  est_delivery date,
  created_at timestamptz NOT NULL DEFAULT now(),
  placed_at timestamptz
);
CREATE INDEX orders_account ON orders (account_id, placed_at);

CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders,
  position integer NOT NULL,
  sku text COLLATE "C" NOT NULL,
  name text NOT NULL,
  uom text NOT NULL,
  own_part_no text,
  -- The top level of the product's category when it was ordered.
  department text NOT NULL,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 9999),
  backordered_qty integer NOT NULL DEFAULT 0 CHECK (backordered_qty BETWEEN 0 AND qty),
  list_price_cents integer NOT NULL,
  unit_price_cents integer NOT NULL,
  quote_id uuid REFERENCES quotes,
  PRIMARY KEY (order_id, position)
);
