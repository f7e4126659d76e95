CREATE TABLE carts (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Rises when the lines change. An order names the version that the buyer saw.
  version integer NOT NULL DEFAULT 0,
  -- Rises when the lines or the checkout form change.
  revision integer NOT NULL DEFAULT 0,
  checkout jsonb NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 70);

CREATE FUNCTION open_cart() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO carts (user_id) VALUES (NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER users_open_cart AFTER INSERT ON users FOR EACH ROW EXECUTE FUNCTION open_cart();
INSERT INTO carts (user_id) SELECT id FROM users;

CREATE TABLE cart_lines (
  user_id uuid NOT NULL REFERENCES carts,
  sku text COLLATE "C" NOT NULL REFERENCES products (sku),
  quote_id uuid REFERENCES quotes,
  quoted_price_cents integer,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 9999),
  -- The change that began the line, which tells it from an earlier line of the same part.
  opened_by uuid,
  position bigint GENERATED ALWAYS AS IDENTITY,
  added_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE NULLS NOT DISTINCT (user_id, sku, quote_id),
  CHECK ((quote_id IS NULL) = (quoted_price_cents IS NULL))
) WITH (fillfactor = 70);
CREATE INDEX cart_lines_quote ON cart_lines (quote_id) WHERE quote_id IS NOT NULL;

-- Never swept: a device may send a change again after any length of time.
CREATE TABLE applied_changes (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  undoes uuid,
  outcome jsonb NOT NULL,
  -- With user_id first, the planner would read all of a user's changes and filter them by id.
  PRIMARY KEY (id, user_id)
);
CREATE UNIQUE INDEX applied_changes_undoes ON applied_changes (undoes, user_id) WHERE undoes IS NOT NULL;
