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
  -- The delivery window. Both are null until the order is placed, and if every unit is backordered.
  earliest_delivery date,
  est_delivery date,
  carrier text,
  tracking_number text,
  cancel_reason text,
  created_at timestamptz NOT NULL DEFAULT now(),
  placed_at timestamptz,
  exported_at timestamptz,
  shipped_at timestamptz,
  delivered_at timestamptz,
  cancelled_at timestamptz
);
CREATE INDEX orders_account ON orders (account_id, placed_at);
CREATE INDEX orders_history ON orders (account_id, number);
CREATE INDEX orders_user ON orders (user_id, placed_at);
CREATE INDEX orders_unpaid ON orders (user_id) WHERE status = 'pending_payment';
CREATE INDEX orders_open ON orders (status, number) WHERE status IN ('placed', 'shipped');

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
CREATE INDEX order_lines_quote ON order_lines (quote_id) WHERE quote_id IS NOT NULL;

-- One row of searchable text per order, so that a history search reads no order lines.
CREATE TABLE order_search_texts (
  account_id uuid NOT NULL,
  order_number bigint NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  PRIMARY KEY (account_id, order_number)
);

CREATE FUNCTION normalize_order_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN translate(lower(value), '-#', '');

CREATE FUNCTION update_order_search_texts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO order_search_texts
  SELECT o.account_id, o.number, normalize_order_search_text(concat_ws(' ',
           o.number, o.po_number, o.job_name,
           (SELECT string_agg(concat_ws(' ', l.sku, l.own_part_no, l.name,
                                        (SELECT mfr_part_no FROM products WHERE sku = l.sku)), ' ')
            FROM order_lines l WHERE l.order_id = o.id)) COLLATE "default")
  FROM orders o WHERE o.id = ANY(ARRAY(SELECT DISTINCT order_id FROM inserted_lines))
  ON CONFLICT (account_id, order_number) DO UPDATE SET search_text = excluded.search_text;
  RETURN NULL;
END $$;
CREATE TRIGGER order_lines_inserted AFTER INSERT ON order_lines
  REFERENCING NEW TABLE AS inserted_lines
  FOR EACH STATEMENT EXECUTE FUNCTION update_order_search_texts();

-- A saved card belongs to one user. Only the gateway's token is stored, never the card number.
CREATE TABLE payment_methods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  gateway_token text NOT NULL,
  brand text NOT NULL,
  last4 text NOT NULL CHECK (last4 ~ '^[0-9]{4}$'),
  expiry_month integer NOT NULL CHECK (expiry_month BETWEEN 1 AND 12),
  expiry_year integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, brand, last4, expiry_month, expiry_year)
);

CREATE TABLE card_form_links (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  return_url text NOT NULL,
  select_for_checkout boolean NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  used_at timestamptz
);
CREATE INDEX card_form_links_session ON card_form_links (session_id);

-- The id is the idempotency key of the gateway charge.
CREATE TABLE payment_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  -- 'open': the outcome is unknown. 'voided': the gateway never processed the charge.
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'succeeded', 'declined', 'voided', 'refund_due', 'refunded')),
  amount_cents bigint NOT NULL,
  card_brand text NOT NULL,
  card_last4 text NOT NULL,
  charge_id text,
  refund_id text,
  failure_message text,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX payment_attempts_order ON payment_attempts (order_id, created_at);
-- An order has at most one attempt that has taken money or still might.
CREATE UNIQUE INDEX payment_attempts_one_charge ON payment_attempts (order_id)
  WHERE status NOT IN ('declined', 'voided');
CREATE INDEX payment_attempts_unsettled ON payment_attempts (status, created_at)
  WHERE status IN ('open', 'refund_due');

CREATE TABLE order_idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  order_id uuid NOT NULL REFERENCES orders,
  PRIMARY KEY (user_id, key)
);
