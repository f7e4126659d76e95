-- A null limit means no limit. Limits apply only while the user's role is 'buyer'.
CREATE TABLE spending_limits (
  user_id uuid PRIMARY KEY REFERENCES users,
  order_limit_cents bigint CHECK (order_limit_cents >= 0),
  monthly_limit_cents bigint CHECK (monthly_limit_cents >= 0)
);

CREATE TABLE approvals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START 1001),
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL REFERENCES users,
  idempotency_key text NOT NULL,
  request_hash text NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  -- A copy, so that the order ships to the address that the approver saw.
  address jsonb NOT NULL,
  po_number text,
  job_name text,
  delivery_option text NOT NULL CHECK (delivery_option IN ('next_day', 'standard')),
  pay_method text NOT NULL CHECK (pay_method IN ('terms', 'card')),
  -- No foreign key: the buyer may delete the card while the request is pending.
  payment_method_id uuid,
  backorder_skus text[] NOT NULL,
  delivery_fee_cents integer NOT NULL,
  total_cents bigint NOT NULL,
  exceeded_limit jsonb NOT NULL,
  note text,
  decided_by uuid REFERENCES users,
  decision_note text,
  created_at timestamptz NOT NULL DEFAULT now(),
  decided_at timestamptz,
  restored_at timestamptz,
  UNIQUE (user_id, idempotency_key)
);
CREATE INDEX approvals_account ON approvals (account_id, number);
CREATE INDEX approvals_pending ON approvals (account_id, number) WHERE status = 'pending';

CREATE TABLE approval_lines (
  approval_id uuid NOT NULL REFERENCES approvals,
  position integer NOT NULL,
  sku text COLLATE "C" NOT NULL,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 9999),
  unit_price_cents integer NOT NULL,
  quote_id uuid REFERENCES quotes,
  PRIMARY KEY (approval_id, position)
);
CREATE INDEX approval_lines_quote ON approval_lines (quote_id) WHERE quote_id IS NOT NULL;

ALTER TABLE orders ADD COLUMN approval_id uuid REFERENCES approvals;
CREATE INDEX orders_approval ON orders (approval_id) WHERE approval_id IS NOT NULL;
-- An approval yields at most one order, not counting orders that were cancelled unpaid.
CREATE UNIQUE INDEX orders_one_per_approval ON orders (approval_id)
  WHERE approval_id IS NOT NULL AND (status <> 'cancelled' OR placed_at IS NOT NULL);
