CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START 1001),
  account_id uuid NOT NULL REFERENCES accounts,
  created_by uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'submitted', 'priced', 'declined', 'expired', 'converted')),
  note text NOT NULL DEFAULT '',
  -- The sales desk's message to the buyer, such as the reason for declining.
  sales_note text,
  submitted_at timestamptz,
  expires_at timestamptz CONSTRAINT expires_at_is_finite CHECK (isfinite(expires_at)),
  -- The one order that this quote yielded.
  order_id uuid CONSTRAINT order_id_requires_converted CHECK (order_id IS NULL OR status = 'converted'),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX quotes_account ON quotes (account_id, number DESC) INCLUDE (status, expires_at);
CREATE INDEX quotes_submitted ON quotes (submitted_at) WHERE status = 'submitted';

CREATE TABLE quote_lines (
  quote_id uuid NOT NULL REFERENCES quotes ON DELETE CASCADE,
  sku text COLLATE "C" NOT NULL REFERENCES products (sku),
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 9999),
  quoted_price_cents integer CONSTRAINT quoted_price_is_not_negative CHECK (quoted_price_cents >= 0),
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (quote_id, sku)
);

-- A priced quote reads as expired from expires_at on, with no write.
CREATE FUNCTION get_quote_status(stored_status text, expires_at timestamptz) RETURNS text
  LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN stored_status = 'priced' AND expires_at <= now() THEN 'expired' ELSE stored_status END
$$;

CREATE FUNCTION validate_new_quote() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status <> 'draft' THEN
    RAISE check_violation USING MESSAGE = format('A new quote must be a draft, not %s.', NEW.status);
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER quotes_validate_insert BEFORE INSERT ON quotes
  FOR EACH ROW EXECUTE FUNCTION validate_new_quote();

CREATE FUNCTION validate_quote_transition() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_status text := get_quote_status(OLD.status, OLD.expires_at);
  unpriced_skus text;
BEGIN
  IF NEW.status <> old_status AND (old_status, NEW.status) NOT IN (
    ('draft', 'submitted'), ('submitted', 'priced'), ('submitted', 'declined'),
    ('priced', 'converted'), ('priced', 'expired')
  ) THEN
    RAISE check_violation USING
      MESSAGE = format('Quote %s cannot change from %s to %s.', OLD.number, old_status, NEW.status),
      HINT = 'Allowed: draft to submitted, submitted to priced or declined, priced to converted or expired.';
  END IF;

  IF NEW.status = 'submitted' THEN
    IF NOT EXISTS (SELECT FROM quote_lines WHERE quote_id = NEW.id) THEN
      RAISE check_violation USING MESSAGE = format('Quote %s has no lines to submit.', OLD.number);
    END IF;
    NEW.submitted_at := coalesce(NEW.submitted_at, now());
  ELSIF NEW.status = 'priced' THEN
    SELECT string_agg(sku, ', ' ORDER BY position) INTO unpriced_skus
    FROM quote_lines WHERE quote_id = NEW.id AND quoted_price_cents IS NULL;
    IF unpriced_skus IS NOT NULL THEN
      RAISE check_violation USING
        MESSAGE = format('Quote %s has no price for %s.', OLD.number, unpriced_skus),
        HINT = 'Set quote_lines.quoted_price_cents on every line first.';
    END IF;
  ELSIF NEW.status = 'expired' THEN
    NEW.expires_at := least(NEW.expires_at, now());
  END IF;
  RETURN NEW;
END $$;
-- Triggers fire in name order, so an illegal transition is reported before a missing expires_at.
CREATE TRIGGER quotes_validate_1_transition BEFORE UPDATE ON quotes
  FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION validate_quote_transition();

CREATE FUNCTION validate_quote_fields() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status IN ('priced', 'converted', 'expired') AND NEW.expires_at IS NULL THEN
    RAISE check_violation USING
      MESSAGE = format('Quote %s needs an expiry to be %s. Set expires_at.', OLD.number, NEW.status);
  END IF;
  IF get_quote_status(OLD.status, OLD.expires_at) = 'expired' AND NEW.expires_at > now() THEN
    RAISE check_violation USING
      MESSAGE = format('Quote %s has expired, so expires_at cannot be extended.', OLD.number),
      HINT = 'The buyer can copy it to a new draft.';
  END IF;
  IF OLD.status <> 'draft' AND NEW.note <> OLD.note THEN
    RAISE check_violation USING
      MESSAGE = format('Quote %s is %s. Only the note of a draft can change.', OLD.number, OLD.status),
      HINT = 'Write a message to the buyer in sales_note.';
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER quotes_validate_2_fields BEFORE UPDATE ON quotes
  FOR EACH ROW EXECUTE FUNCTION validate_quote_fields();

CREATE FUNCTION validate_quote_line() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  quote record;
  is_price_update boolean :=
    TG_OP = 'UPDATE' AND (NEW.quote_id, NEW.sku, NEW.qty) = (OLD.quote_id, OLD.sku, OLD.qty);
BEGIN
  -- FOR SHARE blocks a concurrent status change. A cascaded delete finds no quote.
  FOR quote IN SELECT number, status FROM quotes WHERE id IN (OLD.quote_id, NEW.quote_id) FOR SHARE LOOP
    IF NOT is_price_update AND quote.status <> 'draft' THEN
      RAISE check_violation USING
        MESSAGE = format('Quote %s is %s. Only the lines of a draft can change.', quote.number, quote.status);
    END IF;
    IF TG_OP <> 'DELETE' AND NEW.quoted_price_cents IS DISTINCT FROM OLD.quoted_price_cents
       AND quote.status <> 'submitted' THEN
      RAISE check_violation USING
        MESSAGE = format('Quote %s is %s. Only a submitted quote can be priced.', quote.number, quote.status);
    END IF;
  END LOOP;
  RETURN coalesce(NEW, OLD);
END $$;
CREATE TRIGGER quote_lines_validate BEFORE INSERT OR UPDATE OR DELETE ON quote_lines
  FOR EACH ROW EXECUTE FUNCTION validate_quote_line();

CREATE FUNCTION queue_quote_notification() RETURNS trigger LANGUAGE plpgsql
  -- The sales desk's role needs no privileges on the job queue.
  SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job('notify-quote', json_build_object('quoteId', NEW.id));
  RETURN NULL;
END $$;
CREATE TRIGGER quotes_notify AFTER UPDATE ON quotes
  FOR EACH ROW WHEN (OLD.status = 'submitted' AND NEW.status <> 'submitted')
  EXECUTE FUNCTION queue_quote_notification();

-- For the sales desk: one row for each line of each submitted quote, oldest quote first.
CREATE VIEW waiting_quotes AS
SELECT q.id AS quote_id, q.number, q.submitted_at, a.company_name, u.name AS buyer_name,
       u.email AS buyer_email, q.note, l.sku, p.name AS product_name, l.qty, p.uom,
       p.list_price_cents, p.featured_discount_pct, l.quoted_price_cents
FROM quotes q
JOIN accounts a ON a.id = q.account_id
JOIN users u ON u.id = q.created_by
JOIN quote_lines l ON l.quote_id = q.id
JOIN products p ON p.sku = l.sku
WHERE q.status = 'submitted'
ORDER BY q.submitted_at, q.number, l.position;
