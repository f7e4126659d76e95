-- One row for each SKU of each order that purchase_stats counts. A row is deleted when its order is
-- cancelled or leaves the 12-month window.
CREATE TABLE purchases (
  account_id uuid NOT NULL,
  sku text COLLATE "C" NOT NULL,
  order_id uuid NOT NULL,
  qty integer NOT NULL,
  ordered_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, sku, order_id)
);
CREATE INDEX purchases_by_age ON purchases (account_id, ordered_at);

-- The aggregate of purchases, stored so that the top 50 is an index scan for any order history.
CREATE TABLE purchase_stats (
  account_id uuid NOT NULL,
  sku text COLLATE "C" NOT NULL,
  order_count integer NOT NULL CHECK (order_count > 0),
  first_ordered_at timestamptz NOT NULL,
  last_ordered_at timestamptz NOT NULL,
  last_qty integer NOT NULL,
  PRIMARY KEY (account_id, sku)
);
CREATE INDEX purchase_stats_ranking
  ON purchase_stats (account_id, order_count DESC, last_ordered_at DESC, sku);

INSERT INTO purchases
SELECT o.account_id, l.sku, o.id, sum(l.qty), o.placed_at
FROM orders o JOIN order_lines l ON l.order_id = o.id
WHERE o.status IN ('placed', 'shipped', 'delivered') AND o.placed_at > now() - interval '12 months'
GROUP BY o.id, l.sku;

INSERT INTO purchase_stats
SELECT account_id, sku, count(*), min(ordered_at), max(ordered_at),
       (array_agg(qty ORDER BY ordered_at DESC))[1]
FROM purchases GROUP BY account_id, sku;

CREATE TABLE recent_views (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Distinct SKUs, most recently viewed first.
  skus text[] NOT NULL
) WITH (fillfactor = 70);

-- Hash order makes any prefix of this index a sample of the deals of the whole catalog.
CREATE INDEX products_featured_sample ON products (hashint4(id))
  WHERE featured_discount_pct > 0 AND NOT discontinued;
