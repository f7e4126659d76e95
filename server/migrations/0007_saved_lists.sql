CREATE TABLE saved_lists (
  -- A device generates the id of a list that it creates offline.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL CHECK (name <> ''),
  shared boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX saved_lists_owner ON saved_lists (owner_id);
CREATE INDEX saved_lists_account ON saved_lists (account_id, id);

CREATE TABLE saved_list_items (
  list_id uuid NOT NULL REFERENCES saved_lists ON DELETE CASCADE,
  sku text COLLATE "C" NOT NULL REFERENCES products (sku),
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 9999),
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (list_id, sku)
);
